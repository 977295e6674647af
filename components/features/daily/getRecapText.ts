import type { ContentBlock } from '@/src/content/types';

/** Joins the items of a lesson's recap list into one paragraph of inline Markdown. */
export function getRecapText(blocks: ContentBlock[]): string {
  return blocks
    .flatMap((block) =>
      block.type === 'text' && block.calloutType === 'recap' ? block.text.split('\n') : [],
    )
    .map((line) => line.replace(/^- /, '').trim())
    .join(' ');
}
