import type { CheatSheetRow } from '@/src/content/cheatSheetTypes';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import { t } from '@/src/i18n/i18n';

import { describeCode } from '../describeCode';

export function listResults(row: CheatSheetRow): string[] {
  const variables = Object.entries(row.variables ?? {}).map(([name, value]) =>
    t('reference.sheet.variable', { name, value }),
  );
  return [row.output, row.value, ...variables, row.error].filter((text) => text !== undefined);
}

/** Returns the accessible name of a control that shows `row` of a cheat sheet. */
export function describeRow(row: CheatSheetRow): string {
  return [
    describeCode(row.code),
    t('reference.sheet.result', { result: describeCode(listResults(row).join('\n')) }),
    ...(row.isResultVariable ? [t('reference.sheet.variableResult')] : []),
    ...row.changes.map((name) => t('reference.sheet.changes', { name })),
    stripInlineMarkdown(row.explanation),
  ].join('. ');
}
