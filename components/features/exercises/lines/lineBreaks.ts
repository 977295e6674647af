import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';
import { joinSpans } from '@/src/content/joinSpans';

/** The text after an opening bracket that holds at most three characters, as in `row[-1]`. */
const SHORT_CONTENT_PATTERN = /^[^([{]{0,3}[)\]}]/;

/** Adds a zero-width space inside a long call or subscript, so that a line wraps there, not in a name. */
function addBreakOpportunities(span: CodeSpan, index: number, spans: CodeSpan[]): CodeSpan {
  if (span.token) return span;
  const remainingText = joinSpans(spans.slice(index));
  return {
    text: span.text.replace(/(?<! )[([{]/g, (bracket: string, offset: number) =>
      SHORT_CONTENT_PATTERN.test(remainingText.slice(offset + 1)) ? bracket : `${bracket}\u200B`,
    ),
  };
}

/** Adds a word joiner where Unicode allows a break inside `-x`, `-=`, `->`, `!=`, `/=` or `|=`. */
function joinOperators(span: CodeSpan): CodeSpan {
  return { ...span, text: span.text.replace(/[-!/|](?! )/g, '$&\u2060') };
}

/** Keeps the closing quote of a prompt such as `"Age: "` on the row of its last word. */
function attachClosingQuote(span: CodeSpan): CodeSpan {
  return { ...span, text: span.text.replace(/ (?=["']$)/, '\u00A0') };
}

/** Highlights `line` without its indentation, and adds invisible characters that control its wrapping. */
export function highlightWrappingLine(line: string): CodeSpan[] {
  return highlightPython(line.trim())
    .flat()
    .map(addBreakOpportunities)
    .map(attachClosingQuote)
    .map(joinOperators);
}
