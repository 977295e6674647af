import { maskLiterals } from '@/src/python/pythonLiterals';

import {
  ASSIGNMENT_PATTERN,
  IMPORT_PATTERN,
  isIncomplete,
  isSentence,
  isStatement,
} from './codeLines';

const SHELL_PROMPT_PATTERN = /^\s*>>>\s?/;
const NOTEBOOK_PROMPT_PATTERN = /^\s*(?:In\s?)?\[[\d\s*]+\]:\s?|^\[[\d\s]+\]\s(?=[A-Za-z#])/;
const CONTINUATION_PROMPT_PATTERN = /^\s*(?:\.{3,}:|\.{3}|…)(?:\s|$)/;
const PROMPT_PATTERN = new RegExp(
  [SHELL_PROMPT_PATTERN, NOTEBOOK_PROMPT_PATTERN, CONTINUATION_PROMPT_PATTERN]
    .map(({ source }) => source)
    .join('|'),
);
const NOTEBOOK_COMMAND_PATTERN = /^[%!]+[a-z]/;

/** The kind of the previous line. After `expression` and `output`, even `range(0, 5)` is output. */
type LineKind = 'statement' | 'expression' | 'output' | 'text';

function classifyPromptedLine(prompt: string, code: string): LineKind {
  // A notebook's cell continues without prompts.
  const isSilent =
    NOTEBOOK_PROMPT_PATTERN.test(prompt) ||
    [ASSIGNMENT_PATTERN, IMPORT_PATTERN, /:\s*$/].some((pattern) => pattern.test(code));
  return isSilent ? 'statement' : 'expression';
}

function isUnpromptedCode(line: string, previousKind: LineKind): boolean {
  if (/^(?:print\(|#)/.test(line)) return true;
  if (/^\s/.test(line)) return previousKind === 'statement';
  return (previousKind === 'statement' || previousKind === 'text') && isStatement(line);
}

/** Removes the prompts of `text`, and turns its output and prose into comments. */
function convertTranscript(text: string): string {
  const lines: string[] = [];
  let previousKind: LineKind = 'text';
  let incompleteCode = '';
  let cellMargin = '';

  function addCode(code: string): void {
    lines.push(code);
    incompleteCode = isIncomplete(incompleteCode + code) ? `${incompleteCode}${code}\n` : '';
  }

  for (const line of text.split('\n')) {
    const prompt = PROMPT_PATTERN.exec(line)?.[0];
    if (prompt) {
      const code = line.slice(prompt.length);
      if (!CONTINUATION_PROMPT_PATTERN.test(prompt)) incompleteCode = '';
      cellMargin = NOTEBOOK_PROMPT_PATTERN.test(prompt) && code ? ' '.repeat(prompt.length) : '';
      addCode(!incompleteCode && NOTEBOOK_COMMAND_PATTERN.test(code) ? `# ${code}` : code);
      previousKind = classifyPromptedLine(prompt, code);
    } else if (line.trim() === '') {
      lines.push(line);
      if (previousKind !== 'statement') previousKind = 'text';
    } else if (incompleteCode || isUnpromptedCode(line, previousKind)) {
      addCode(line.startsWith(cellMargin) ? line.slice(cellMargin.length) : line);
      previousKind = 'statement';
    } else {
      lines.push(`# ${line}`);
      const isOutput: boolean =
        previousKind === 'expression' ||
        previousKind === 'output' ||
        /^Out(?:put\b|\s?\[)/.test(line);
      previousKind = isOutput ? 'output' : 'text';
    }
  }
  return lines.join('\n');
}

/** Removes the `>` that a message or an email puts before every line that it quotes. */
export function removeQuoteMarkers(text: string): string {
  const isQuoted = text
    .trim()
    .split('\n')
    .every((line) => /^>(?:\s|$)/.test(line));
  return isQuoted ? text.replace(/^>[^\S\n]?/gm, '') : text;
}

export function hasPrompt(text: string): boolean {
  return maskLiterals(text)
    .split('\n')
    .some((line) => SHELL_PROMPT_PATTERN.test(line) || NOTEBOOK_PROMPT_PATTERN.test(line));
}

/** Converts a session of the Python shell or of a notebook to a program. */
export function removePrompts(text: string): string {
  return hasPrompt(text) ? convertTranscript(text) : text;
}

/** Turns the prose around a program into comments. */
export function commentOutProse(text: string): string {
  const hasSentence = maskLiterals(text).split('\n').some(isSentence);
  return hasSentence && text.split('\n').some(isStatement) ? convertTranscript(text) : text;
}
