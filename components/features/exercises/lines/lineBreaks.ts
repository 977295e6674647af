import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';

/** Adds a zero-width space inside a non-empty call or subscript, so that a line wraps there, not in a name. */
function addBreakOpportunities(span: CodeSpan): CodeSpan {
  return span.token ? span : { text: span.text.replace(/(?<! )[([{](?![)\]}])/g, '$&\u200B') };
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
