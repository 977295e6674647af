import { insertBracket } from '@codemirror/autocomplete';
import { syntaxTree } from '@codemirror/language';
import type { EditorState, TransactionSpec } from '@codemirror/state';

import {
  MAX_DOCUMENT_LENGTH,
  NO_COMPLETIONS,
  type CompletionList,
} from '@/src/editor/pageProtocol';

import { listTypeMembers, MODULE_MEMBERS } from './members';
import {
  listMembers,
  listProgramNames,
  listWildcardImports,
  removeParentheses,
} from './programNames';
import {
  COMMON_STATEMENT_STARTS,
  EXCEPTIONS,
  EXPRESSION_STARTS,
  INFIX_KEYWORDS,
  SPECIAL_METHODS,
  STATEMENT_KEYWORDS,
} from './vocabulary';

const MAX_COMPLETION_COUNT = 6;

/** Bounds the text before the cursor that the patterns below search. */
const MAX_CONTEXT_LENGTH = 200;

const LITERAL_NODE_NAMES = ['String', 'Comment', 'FormatString', 'FormatSpec', 'FormatConversion'];

const TRAILING_WORD_PATTERN = /[\p{L}\d_]*$/u;
const TRAILING_OPERAND_PATTERN = /[\p{L}\d_)\]}"'] *$/u;
const TRAILING_KEYWORD_PATTERN =
  /\b(and|assert|await|case|del|elif|else|from|global|if|in|is|match|nonlocal|not|or|return|while|with|yield) +$/;

/** Matches where a function or a class is named without a call, as in an annotation. */
const REFERENCE_CONTEXT_PATTERN =
  /^\s*(def |class |except |from |@)|(\bkey=|\bisinstance\(\w+, *|\b(map|filter|defaultdict)\()$/;

function getTrailingWord(text: string): string {
  return text.slice(text.search(TRAILING_WORD_PATTERN));
}

/** True inside a comment or a string, except for the expression of an f-string field. */
function isInsideLiteral(state: EditorState, offset: number): boolean {
  let node = syntaxTree(state).resolveInner(offset, -1);
  while (node.parent && node.name !== 'FormatReplacement') {
    if (LITERAL_NODE_NAMES.includes(node.name)) return true;
    node = node.parent;
  }
  return false;
}

function listImportCandidates(textBefore: string): string[] {
  if (/^\s*(from +|import +(.*, *)?)$/.test(textBefore)) return [...MODULE_MEMBERS.keys()];
  if (/^\s*from \S+ +$/.test(textBefore)) return ['import '];
  const [, moduleName = ''] = /from (\w+) import +(.*, *)?$/.exec(textBefore) ?? [];
  return MODULE_MEMBERS.get(moduleName) ?? [];
}

/** Returns what can start at `from`, best first. `textBefore` is the line up to that offset. */
function listCandidates(state: EditorState, from: number, textBefore: string): string[] {
  const hasPrefix = from < state.selection.main.head;
  if (/^\s*(import|from) /.test(textBefore)) return listImportCandidates(textBefore);
  if (/["']\.$/.test(textBefore)) return listTypeMembers('""');
  if (textBefore.endsWith('.')) {
    const receiver = getTrailingWord(textBefore.slice(0, -1));
    return /^\d/.test(receiver) ? [] : listMembers(state, receiver);
  }
  if (/^\s+def +$/.test(textBefore)) return SPECIAL_METHODS;
  if (/\bfor \w+(, *\w+)* +$/.test(textBefore)) return ['in '];
  if (/\b(except|raise) +(\((\w+, *)*)?$/.test(textBefore))
    return [...EXCEPTIONS, ...listProgramNames(state, from)];
  if (/\b(def|class|for|as|lambda) +$/.test(textBefore)) return [];
  if (TRAILING_OPERAND_PATTERN.test(textBefore) && !TRAILING_KEYWORD_PATTERN.test(textBefore)) {
    return hasPrefix ? INFIX_KEYWORDS : [];
  }

  const names = [...listProgramNames(state, from), ...listWildcardImports(state)];
  if (/\bfor .+ in +$/.test(textBefore)) return ['range()', ...names, ...EXPRESSION_STARTS];
  if (textBefore.trim() !== '') return [...names, ...EXPRESSION_STARTS];
  return [...COMMON_STATEMENT_STARTS, ...names, ...STATEMENT_KEYWORDS, ...EXPRESSION_STARTS];
}

/** Returns the completions of the word that ends at the cursor. Matching is case-insensitive. */
export function findCompletions(state: EditorState): CompletionList {
  const { head, empty: isCursor } = state.selection.main;
  const isInsideWord = getTrailingWord(state.sliceDoc(head, head + 1)) !== '';
  const isOversized = state.doc.length > MAX_DOCUMENT_LENGTH;
  if (!isCursor || isInsideWord || isOversized || isInsideLiteral(state, head))
    return NO_COMPLETIONS;

  const contextStart = Math.max(state.doc.lineAt(head).from, head - MAX_CONTEXT_LENGTH);
  const prefix = getTrailingWord(state.sliceDoc(contextStart, head));
  const from = head - prefix.length;
  const textBefore = state.sliceDoc(contextStart, from);
  const isReference = REFERENCE_CONTEXT_PATTERN.test(textBefore) && !/def +$/.test(textBefore);
  const matches = listCandidates(state, from, textBefore)
    .filter((candidate) => candidate.toLowerCase().startsWith(prefix.toLowerCase()))
    .map((candidate) => (isReference ? removeParentheses(candidate) : candidate))
    .filter((candidate) => candidate !== prefix);
  const completions = [...new Set(matches)].slice(0, MAX_COMPLETION_COUNT);
  return { from, prefixLength: prefix.length, completions };
}

/** Returns the edit that inserts `completion`, or undefined when it is no longer offered at `from`. */
export function createCompletionEdit(
  state: EditorState,
  completion: string,
  from: number,
): TransactionSpec | undefined {
  const current = findCompletions(state);
  if (current.from !== from || !current.completions.includes(completion)) return undefined;

  const to = state.selection.main.head;
  const name = completion.replace(/(\(\)|[ :])$/, '');
  const delimiter = completion.charAt(name.length);
  const hasDelimiter = state.sliceDoc(to, to + delimiter.length) === delimiter;
  const edit = {
    changes: { from, to, insert: hasDelimiter ? name : completion },
    selection: { anchor: from + name.length + delimiter.length },
    userEvent: 'input.complete',
    scrollIntoView: true,
  };
  if (hasDelimiter || delimiter !== '(') return edit;

  // The effects of insertBracket make a typed `)` step over the inserted one.
  const stateWithName = state.update({
    changes: { from, to, insert: name },
    selection: { anchor: from + name.length },
  }).state;
  return { ...edit, effects: insertBracket(stateWithName, '(')?.effects };
}
