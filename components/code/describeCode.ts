import type { code as codeStrings } from '@/src/i18n/en/code';
import { t } from '@/src/i18n/i18n';

/** The characters that a screen reader can omit at its default verbosity. */
const SYMBOL_NAMES: Partial<Record<string, keyof typeof codeStrings.symbols>> = {
  '\n': 'newline',
  '\t': 'tab',
  '"': 'doubleQuote',
  "'": 'singleQuote',
  '(': 'openParenthesis',
  ')': 'closeParenthesis',
  '[': 'openBracket',
  ']': 'closeBracket',
  '{': 'openBrace',
  '}': 'closeBrace',
  ',': 'comma',
  '.': 'dot',
  ':': 'colon',
  ';': 'semicolon',
  '!': 'exclamationMark',
  '=': 'equals',
  '<': 'lessThan',
  '>': 'greaterThan',
  '-': 'minus',
  '*': 'asterisk',
  '/': 'slash',
  '\\': 'backslash',
  _: 'underscore',
  '#': 'hash',
  '|': 'verticalBar',
  '^': 'caret',
};

/** At either end of the text, or more than one in a row. */
const SIGNIFICANT_SPACES_PATTERN = /^ +| +$| {2,}/g;
const STRING_LITERAL_PATTERN = /(["'])(.*?)\1/g;

function describeSpaces(text: string): string {
  return text.replace(
    SIGNIFICANT_SPACES_PATTERN,
    ({ length }) => ` ${t('code.spaces', { count: length })} `,
  );
}

/** Spells out punctuation and significant spaces, so that `"a"` and `a` have different labels. */
export function describeCode(code: string): string {
  const text = code.replace(
    STRING_LITERAL_PATTERN,
    (_literal, quote: string, content: string) => quote + describeSpaces(content) + quote,
  );
  return describeSpaces(text)
    .replace(/[^a-z\d ]/gi, (symbol) => {
      const name = SYMBOL_NAMES[symbol];
      return name ? ` ${t(`code.symbols.${name}`)} ` : symbol;
    })
    .replace(/ +/g, ' ')
    .trim();
}
