import { CompletionContext, type Completion } from '@codemirror/autocomplete';
import { globalCompletion } from '@codemirror/lang-python';
import { EditorState } from '@codemirror/state';

/** Splits `text` at white space. A trailing `…` stands for the space that follows a keyword. */
export function parseCompletions(text: string): string[] {
  return text.split(/\s+/).map((word) => word.replace('…', ' '));
}

/** Returns the text that an option of a CodeMirror source inserts. */
export function formatOption({ label, type }: Completion): string {
  return type === 'function' || type === 'class' ? `${label}()` : label;
}

/** `globalCompletion` is queried once, on an empty document, because it skips f-string fields. */
function listBuiltIns(): string[] {
  const result = globalCompletion(new CompletionContext(EditorState.create(), 0, true));
  if (!result || !('options' in result)) throw new Error('globalCompletion returned no options');
  // Its keywords are multi-line snippets, whose fields need a Tab key.
  return result.options.filter(({ type }) => type !== 'keyword').map(formatOption);
}

const BUILT_INS = listBuiltIns();

// Each list starts with what a beginner uses most.

export const COMMON_STATEMENT_STARTS = parseCompletions('print() if… for…');

export const STATEMENT_KEYWORDS = parseCompletions(
  `while… def… import… return… else: elif… from… break continue try: except… class… with… pass
  raise… finally: assert… del… global… yield… match… case… nonlocal… async…`,
);

/** The keywords that can follow an operand. */
export const INFIX_KEYWORDS = parseCompletions('in… and… or… not… if… else… is… for… as…');

export const EXPRESSION_STARTS = [
  ...parseCompletions(
    `input() int() len() range() str() float() True False None not… print() list() sum() round()
    max() min() sorted() open() enumerate() abs() type() self dict() set() tuple() zip() bool()
    isinstance() reversed() any() all() super() lambda… await… __name__ Exception NotImplemented`,
  ),
  ...BUILT_INS.filter((completion) => completion.endsWith('()')),
];

export const EXCEPTIONS = [
  ...parseCompletions(
    'ValueError TypeError KeyError IndexError ZeroDivisionError FileNotFoundError Exception',
  ),
  ...BUILT_INS.filter((completion) => /(Error|Interrupt|Iteration|Exit)$/.test(completion)),
];

export const SPECIAL_METHODS = parseCompletions(
  '__init__() __str__() __repr__() __eq__() __lt__() __len__() __add__() __iter__() __next__()',
);
