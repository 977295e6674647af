export function joinSpans(spans: { text: string }[]): string {
  return spans.map((span) => span.text).join('');
}
