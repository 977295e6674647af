/// <reference types="./markdown-it-container.d.ts" />
import MarkdownIt, { type Token } from 'markdown-it';
import containerPlugin from 'markdown-it-container';

import type { Location } from '@/scripts/content/problems';
import type { CalloutType } from '@/src/content/types';

export const CALLOUT_TYPES: CalloutType[] = ['why', 'mistake', 'recap'];

const SUPPORTED_TOKEN_PATTERN =
  /^(inline|text|softbreak|code_inline|(heading|paragraph|bullet_list|ordered_list|list_item|table|thead|tbody|tr|th|td|strong|em)_open|\w+_close)$/;

const markdown = new MarkdownIt();
for (const calloutType of CALLOUT_TYPES) markdown.use(containerPlugin, calloutType);

/** One block at the top level of the lesson or of a callout. */
export interface MarkdownNode {
  token: Token;
  descendants: Token[];
  text: string;
  location: Location;
  calloutType?: CalloutType;
}

export function listNodes(body: string, file: string): MarkdownNode[] {
  const lines = body.split('\n');
  const nodes: MarkdownNode[] = [];
  let calloutType: CalloutType | undefined;
  for (const token of markdown.parse(body, {})) {
    if (token.level === 0 && token.type.startsWith('container_')) {
      calloutType = CALLOUT_TYPES.find((type) => token.type === `container_${type}_open`);
    } else if (token.map && token.level === (calloutType ? 1 : 0)) {
      const text = lines
        .slice(...token.map)
        .join('\n')
        .trim();
      const location = { file, field: `line ${token.map[0] + 1}` };
      nodes.push({ token, descendants: [], text, location, calloutType });
    } else {
      nodes.at(-1)?.descendants.push(token, ...(token.children ?? []));
    }
  }
  return nodes;
}

export function findUnsupportedMarkdown({
  token,
  descendants,
  text,
}: MarkdownNode): string | undefined {
  const columnCount = descendants.filter(({ type }) => type === 'th_open').length;
  if (token.type === 'heading_open' && token.tag !== 'h2') return `${token.tag} heading`;
  if (columnCount === 1 || columnCount > 3) return `table of ${columnCount} columns`;
  if (/^:::/m.test(text)) return 'unknown, nested or unclosed callout';
  if (descendants.some(({ type }) => type.endsWith('_list_open'))) return 'nested list';
  return [token, ...descendants].find(({ type }) => !SUPPORTED_TOKEN_PATTERN.test(type))?.type;
}
