/** Returns the parts of `spans` in the range [startOffset, endOffset) of their joined text. */
export function sliceSpans<Span extends { text: string }>(
  spans: Span[],
  startOffset: number,
  endOffset: number,
): Span[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const text = span.text.substring(startOffset - offset, endOffset - offset);
    offset += span.text.length;
    return text ? [{ ...span, text }] : [];
  });
}
