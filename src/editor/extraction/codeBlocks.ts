import { maskLiterals } from '@/src/python/pythonLiterals';

import { repairIndentation } from '../indentation';
import { isIncomplete, isSentence, isStatement } from './codeLines';
import { removeLineNumbers } from './lineNumbers';
import { hasPrompt, removePrompts } from './transcripts';

const PYTHON_LANGUAGE = /i?python3?(?:-repl)?|pycon|py3?\b/.source;
const OTHER_LANGUAGE =
  /bash|shell|sh|console|powershell|cmd|plaintext|text|output|json|yaml|css|sql|makefile/.source;
const BUTTON_LABEL = /Copy(?: code| to clipboard)?|Copied!?|Edit|Download|Run(?: code)?/.source;

const PYTHON_LANGUAGE_PATTERN = new RegExp(`^(?:${PYTHON_LANGUAGE})`, 'i');
/** A Markdown fence. Group 1 is its language, which only Python's code can follow on one line. */
const FENCE_PATTERN = new RegExp(
  `(?:\`{3,}|^~{3,}) *(${PYTHON_LANGUAGE}|[\\w+-]+(?= *$))?(?: title=.*)?[^\\S\\n]*\\n?`,
  'gim',
);
/** The labels above a web page's code block. Group 1 or 2 is its language. */
const HEADER_PATTERN = new RegExp(
  `^ *(?:(${PYTHON_LANGUAGE}|${OTHER_LANGUAGE})(?:(?:\\s*(?:${BUTTON_LABEL}))* *(?:\\n|$)|Copy(?: code|Edit)?)` +
    `|(?:${BUTTON_LABEL})(?:\\s+(?:${BUTTON_LABEL}))*(?:\\s+(${PYTHON_LANGUAGE}))? *(?:\\n|$))`,
  'gim',
);
const OUTPUT_CAPTION_PATTERN = /\b(?:outputs?|prints|result|see)\b[^\n]{0,20}:\W*$/i;

/** The text between two delimiters. It can be code, output or prose. */
interface Section {
  language: string | undefined;
  text: string;
}

function splitSections(text: string, delimiterPattern: RegExp): Section[] {
  const delimiters = [...maskLiterals(text).matchAll(delimiterPattern)];
  return [
    { language: undefined, text: text.slice(0, delimiters[0]?.index) },
    ...delimiters.map((delimiter, index) => ({
      language: delimiter[1] ?? delimiter[2],
      text: text.slice(delimiter.index + delimiter[0].length, delimiters[index + 1]?.index),
    })),
  ];
}

function cleanBlock(text: string): string {
  const block = text.replace(/^\s*\n/, '').trimEnd();
  return removePrompts(repairIndentation(removeLineNumbers(block)));
}

function isProgram(block: string): boolean {
  const firstLine = block.split('\n').find((line) => /^\s*[^\s#]/.test(line)) ?? '';
  return isStatement(firstLine) && !maskLiterals(block).split('\n').some(isSentence);
}

function listPythonBlocks(sections: Section[]): string[] {
  const hasPythonLabel = sections.some(({ language = '' }) =>
    PYTHON_LANGUAGE_PATTERN.test(language),
  );
  return sections.flatMap(({ language, text }, index) => {
    const block = cleanBlock(text);
    if (language) return block && PYTHON_LANGUAGE_PATTERN.test(language) ? [block] : [];
    const isEnclosed = index > 0 && index < sections.length - 1;
    const isOutput =
      (hasPythonLabel && isEnclosed) ||
      OUTPUT_CAPTION_PATTERN.test(sections[index - 1]?.text ?? '');
    return !isOutput && isProgram(block) ? [block] : [];
  });
}

/** Joins `blocks`, without the excerpts that an explanation quotes from a longer block. */
function joinBlocks(blocks: string[]): string {
  const uniqueBlocks = [...new Set(blocks)];
  function isExcerpt(block: string): boolean {
    const lines = block.split('\n').map((line) => line.trim());
    return uniqueBlocks.some((other) => {
      const otherLines = new Set(other.split('\n').map((line) => line.trim()));
      return other.length > block.length && lines.every((line) => !line || otherLines.has(line));
    });
  }
  return uniqueBlocks.filter((block) => !isExcerpt(block)).join('\n\n');
}

/** Returns the Python of `sections` or, when none is recognised, their first block. */
function selectCode(sections: Section[]): string {
  return (
    joinBlocks(listPythonBlocks(sections)) ||
    cleanBlock(sections[1]?.text ?? '') ||
    cleanBlock(sections[0]?.text ?? '')
  );
}

/** Returns the Python between the Markdown fences of `text`. */
export function extractFencedCode(text: string): string {
  const sections = splitSections(text, FENCE_PATTERN);
  return sections.length > 1 ? selectCode(sections) : text;
}

/** Returns the inline code of `text`, unless `text` has a statement outside backticks. */
export function extractInlineCode(text: string): string {
  if (!maskLiterals(text).includes('`')) return text;
  const parts = text.split(/`+/);
  const outerText = parts.filter((_, index) => index % 2 === 0).join('');
  if (outerText.trim() === '') return parts.join('');
  const statements = parts.filter((part, index) => index % 2 === 1 && isStatement(part));
  const hasOuterStatement = outerText.split('\n').some(isStatement);
  return statements.length > 0 && !hasOuterStatement ? statements.join('\n') : text;
}

/** Cuts `text` at its first line of prose, because nothing marks the end of a web page's block. */
function removeTrailingProse(text: string): string {
  const lines = text.split('\n');
  const proseIndex = lines.findIndex((line, index) => {
    const opensBlock = line.endsWith(':') && /^\s+[a-z]/.test(lines[index + 1] ?? '');
    if (!/^[^\sa-z_#>.\d]/.test(line) || opensBlock || isStatement(line)) return false;
    return !isIncomplete(lines.slice(0, index).join('\n'));
  });
  return proseIndex > 0 ? lines.slice(0, proseIndex).join('\n') : text;
}

/** Returns the Python under the headers of `text`, such as "python" and "Copy code". */
export function extractHeadedCode(text: string): string {
  const sections = splitSections(text, HEADER_PATTERN);
  // In a shell session, a line such as "Python" is output.
  if (sections.length === 1 || hasPrompt(sections[0]?.text ?? '')) return text;
  const code = selectCode(
    sections.map((section) => ({ ...section, text: removeTrailingProse(section.text) })),
  );
  return code.split('\n').some(isStatement) ? code : text;
}
