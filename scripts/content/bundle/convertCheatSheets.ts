import { omitFields } from '@/scripts/content/bundle/omitFields';
import type { SourceSection } from '@/scripts/content/source/cheatSheets';
import type { ContentSource } from '@/scripts/content/source/types';
import type { CheatSheet, CheatSheetSection } from '@/src/content/cheatSheetTypes';

function convertSection(section: SourceSection): CheatSheetSection {
  return {
    ...section,
    rows: section.rows.map((row) => ({
      ...omitFields(row, ['resultPattern']),
      isResultVariable: row.resultPattern ? true : undefined,
    })),
    traps: section.traps.map(({ text }) => text),
  };
}

/** Returns the sheets in course order. */
export function convertCheatSheets({ modules, cheatSheets }: ContentSource): CheatSheet[] {
  return modules
    .flatMap(({ id }) => cheatSheets.filter(({ moduleId }) => moduleId === id))
    .map(({ moduleId, sections }) => ({ moduleId, sections: sections.map(convertSection) }));
}
