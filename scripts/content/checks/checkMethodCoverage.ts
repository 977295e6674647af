import { reportValues, type Violation } from '@/scripts/content/problems';
import { listRows, type SourceCheatSheet } from '@/scripts/content/source/cheatSheets';

/** The common methods of `str`, `list`, `set` and `dict`, by the module whose sheet lists them. */
const COMMON_METHODS: Partial<Record<string, string>> = {
  strings: `capitalize center count endswith find format index isalnum isalpha isdigit islower
    isspace isupper join ljust lower lstrip partition removeprefix removesuffix replace rfind
    rjust rstrip split splitlines startswith strip swapcase title upper zfill`,
  lists: 'append clear copy count extend index insert pop remove reverse sort',
  'tuples-and-sets': `add clear copy difference discard intersection isdisjoint issubset
    issuperset pop remove symmetric_difference union update`,
  dictionaries: 'clear copy fromkeys get items keys pop popitem setdefault update values',
};

export function listCommonMethods(moduleId: string): string[] {
  return COMMON_METHODS[moduleId]?.split(/\s+/) ?? [];
}

/** Reports each of COMMON_METHODS that no row of its module's sheet calls. */
export function checkMethodCoverage(sheets: SourceCheatSheet[]): Violation[] {
  const rows = sheets.flatMap(listRows);
  return Object.keys(COMMON_METHODS).flatMap((moduleId) => {
    const moduleRows = rows.filter((row) => row.moduleId === moduleId);
    const missingNames = listCommonMethods(moduleId).filter(
      (name) => !moduleRows.some(({ code }) => code.includes(`.${name}(`)),
    );
    return reportValues(missingNames, moduleId, 'No row calls the method');
  });
}
