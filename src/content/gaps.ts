/** Marks a gap in the code of a task or a question. */
export const BLANK = '____';

/** Replaces the gaps of `code` with `tokens`, in order. A gap without a token stays. */
export function fillGaps(code: string, tokens: string[]): string {
  const remainingTokens = [...tokens];
  return code.replaceAll(BLANK, () => remainingTokens.shift() ?? BLANK);
}
