/** The params of the practice round that follows the daily question. */
export const EXTRA_ROUND_PARAMS = { type: 'level', itemCount: 3 } as const;
