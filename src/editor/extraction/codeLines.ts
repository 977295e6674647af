import { stripLiterals } from '@/src/python/pythonLiterals';

/** A name with its attributes and subscripts. */
const TARGET = /[A-Za-z_]\w*(?:\.\w+|\[[^=\]]*\]+)*/.source;

export const ASSIGNMENT_PATTERN = new RegExp(
  `^\\*?${TARGET}(?:, *\\*?${TARGET})*(?:: *${TARGET}(?: \\| ${TARGET})*)? *[-+*/%|&]*=(?!=)`,
);
export const IMPORT_PATTERN = /^(?:from [\w.]+ )?import [\w*(]/;

const STATEMENT_PATTERNS = [
  ASSIGNMENT_PATTERN,
  IMPORT_PATTERN,
  // A call that no word follows, unlike "print() shows a value".
  new RegExp(`^(?:print |${TARGET})\\((?!.*\\):? +[A-Za-z][^()]*$)`),
  // The first line of a block, whose keyword can be misspelt.
  /^[a-z].*:$/,
  /^(?:if|elif|else|for|while|def|class|try|except|finally|with)\b.*:/,
  /^(?:assert|await|break|continue|del|global|pass|raise|return)\b/,
  /^(?:@\w|""$)/,
];

/** A capitalised keyword, a call or a comparison. */
const BLOCK_SYNTAX_PATTERN =
  /^(?:If|Elif|Else|For|While|With|Def|Class|Except) [^,]*$|\w\(.*\):|[<>=]/;

/** Returns whether `line` has the form of a statement, as opposed to prose or output. */
export function isStatement(line: string): boolean {
  const text = stripLiterals(line).trim();
  return /^\s*(?:"""|''')/.test(line) || STATEMENT_PATTERNS.some((pattern) => pattern.test(text));
}

/** Returns whether `code` ends inside brackets or a triple-quoted string, or with a backslash. */
export function isIncomplete(code: string): boolean {
  const text = stripLiterals(code);
  // The first two quotes of an unterminated triple-quoted string count as an empty string.
  return /""["']|\\$/.test(text) || text.split(/[([{]/).length > text.split(/[)\]}]/).length;
}

/** Returns whether `line` is an unindented sentence of at least three words. */
export function isSentence(line: string): boolean {
  const isCapitalisedBlock = line.trimEnd().endsWith(':') && BLOCK_SYNTAX_PATTERN.test(line);
  return /^[A-Z]\S* \S+ .*[.:!?]\s*$/.test(line) && !isCapitalisedBlock && !isStatement(line);
}
