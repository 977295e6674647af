import { t } from '@/src/i18n/i18n';

/** Joins `items` as in "a, b and c". Hermes lacks `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return t('trace.list', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) ?? '' });
}
