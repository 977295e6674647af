import { listTerms } from './terms';

/** Words that learners use interchangeably. Another name of one subject is a glossary alias instead. */
const SYNONYM_GROUPS = [
  'list array',
  'dictionary dict hashmap',
  'string str text',
  'integer int',
  'number int',
  'boolean bool',
  'character char letter',
  'item element',
  'function func def',
  'variable var',
  'argument arg parameter param',
  'error exception',
  'directory folder',
  'brackets parentheses',
  'length len size',
  'largest biggest highest greatest maximum max',
  'smallest lowest minimum min',
  'total sum',
  'add append',
  'remove delete erase',
  'convert turn cast',
  'change modify update edit',
  'combine merge join concatenate',
  'loop iterate',
  'stop exit quit',
  'wait sleep pause delay',
  'create define declare',
  'print display show',
  'save write',
  'catch handle',
  'contains includes',
  'reverse backwards',
  'uppercase upper capitals',
  'lowercase lower',
  'multiple several many',
  'current today now',
  'pick choose select',
  'spaces whitespace',
  'hexadecimal hex',
];

let stemmedGroups: string[][] | undefined;

export function listSynonyms(term: string): string[] {
  stemmedGroups ??= SYNONYM_GROUPS.map((group) => listTerms(group));
  return stemmedGroups
    .filter((group) => group.includes(term))
    .flat()
    .filter((synonym) => synonym !== term);
}
