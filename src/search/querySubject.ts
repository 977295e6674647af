import { hasKey, type SearchIndex } from './searchIndex';
import { createPhrase, listTerms, type Token } from './terms';

const QUESTION_PATTERN = /\b(?:(?:what|why|how) is|difference between|check if|in python)\b/gi;

/** Between two words, as in "if/else", these signs are not operators. */
const CONJUNCTION_PATTERN = /([a-z]{2})(?: ?\/ ?| & )(?=[a-z]{2})/gi;

/** Both parts of "to-do" are stop words. */
const TODO_PATTERN = /\bto-do\b|^to do\b/i;

const INPUT_OUTPUT_PATTERN = /\bi\/o\b/i;

/** A name and its category, such as "get method". */
const CATEGORY_PATTERN = /^\.?(\w+)(?:\(\))? (?:method|function|statement|keyword|command)$/i;

/** One call with only positional arguments, such as "len(x)" or "items.append(5)". */
const CALL_PATTERN = /^(?:\w+\.)?(\w+)\([^()=]+\)$/;

/** Words that say little of a question's subject. */
const GENERIC_TERMS = new Set(listTerms('python way example help through over two without'));
/** These are generic before another word, as in "get the length", but not in "dict.get". */
const GENERIC_VERBS = new Set(listTerms('get find check create put see tell know'));

/** An indexed term, and the token of the query that it was read from. */
export interface ResolvedTerm {
  term: string;
  token: Token;
}

export function isGeneric({ term, token }: ResolvedTerm, subject: string): boolean {
  const isBeforeWord = /^ +\w/.test(subject.slice(token.endIndex));
  const isAttribute = subject[token.startIndex - 1] === '.';
  return GENERIC_TERMS.has(term) || (GENERIC_VERBS.has(term) && isBeforeWord && !isAttribute);
}

export function normalizeWordBoundaries(text: string): string {
  return text
    .replace(CONJUNCTION_PATTERN, '$1 ')
    .replace(TODO_PATTERN, 'todo')
    .replace(INPUT_OUTPUT_PATTERN, 'read write file');
}

/** Removes the wording of a question, and the category or the arguments after a name. */
export function extractSubject({ phrases }: SearchIndex, text: string): string {
  const subject = text.replace(QUESTION_PATTERN, ' ').trim() || text;
  const name = (CATEGORY_PATTERN.exec(subject) ?? CALL_PATTERN.exec(subject))?.[1];
  if (name === undefined || hasKey(phrases, createPhrase(subject))) return subject;
  return hasKey(phrases, createPhrase(name)) ? name : subject;
}
