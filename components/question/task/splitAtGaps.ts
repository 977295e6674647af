import { BLANK } from '@/src/content/gaps';
import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';
import { joinSpans } from '@/src/content/joinSpans';
import { sliceSpans } from '@/src/content/sliceSpans';

/** The code up to a gap, or up to the end of its line. */
export interface LineSegment {
  spans: CodeSpan[];
  /** The index, in the whole program, of the gap after `spans`. */
  gapIndex?: number;
}

/** Returns the highlighted segments of each line of `code`. */
export function splitAtGaps(code: string): LineSegment[][] {
  let gapCount = 0;
  return highlightPython(code.trimEnd()).map((lineSpans) => {
    const texts = joinSpans(lineSpans).split(BLANK);
    let offset = 0;
    return texts.map((text, index) => {
      const spans = sliceSpans(lineSpans, offset, offset + text.length);
      offset += text.length + BLANK.length;
      return index < texts.length - 1 ? { spans, gapIndex: gapCount++ } : { spans };
    });
  });
}

export function hasGap(lines: LineSegment[][]): boolean {
  return lines.flat().some(({ gapIndex }) => gapIndex !== undefined);
}

/** Groups consecutive lines that have no gap. A line with a gap is a group of its own. */
export function groupLines(lines: LineSegment[][]): LineSegment[][][] {
  const groups: LineSegment[][][] = [];
  for (const line of lines) {
    const lastGroup = groups.at(-1);
    if (lastGroup && !hasGap([...lastGroup, line])) lastGroup.push(line);
    else groups.push([line]);
  }
  return groups;
}
