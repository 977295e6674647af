import type { CalloutType, ContentBlock } from './types';

/** One block, or the consecutive blocks of one callout. */
export interface LessonSection {
  /** Index in the lesson of the section's first block. */
  startIndex: number;
  calloutType: CalloutType | undefined;
  blocks: ContentBlock[];
}

export function groupBlocksIntoSections(blocks: ContentBlock[]): LessonSection[] {
  const sections: LessonSection[] = [];
  blocks.forEach((block, index) => {
    const calloutType = 'calloutType' in block ? block.calloutType : undefined;
    const lastSection = sections.at(-1);
    if (calloutType && lastSection?.calloutType === calloutType) {
      lastSection.blocks.push(block);
    } else {
      sections.push({ startIndex: index, calloutType, blocks: [block] });
    }
  });
  return sections;
}

export interface LessonHeading {
  blockIndex: number;
  /** Inline Markdown. */
  text: string;
}

const HEADING_PREFIX = '## ';

export function listHeadings(blocks: ContentBlock[]): LessonHeading[] {
  return blocks.flatMap((block, blockIndex) =>
    block.type === 'text' && block.text.startsWith(HEADING_PREFIX)
      ? [{ blockIndex, text: block.text.slice(HEADING_PREFIX.length) }]
      : [],
  );
}
