import { parseMarkdown, type MarkdownNode } from '@/src/content/parseMarkdown';
import type { ProjectSection } from '@/src/navigation/projectSections';

import { listTerms } from './terms';

export interface TextSegment {
  text: string;
  isCode: boolean;
}

/** The route parameters that open a document at a passage. */
export interface PassageAnchor {
  blockIndex?: number;
  section?: ProjectSection;
  trapSectionId?: string;
}

/** Unparsed text. It is split into passages only when an excerpt may come from it. */
export interface SourceBlock {
  format: 'markdown' | 'code';
  text: string;
  anchor?: PassageAnchor;
}

/** A heading, paragraph, list item, table row or line of code. */
export interface Passage {
  kind: 'heading' | 'prose' | 'code';
  segments: TextSegment[];
  terms: string[];
  anchor: PassageAnchor;
}

const CONTAINER_TYPES = new Set(['bullet_list', 'ordered_list', 'table', 'thead', 'tbody']);
const CELL_SEPARATOR: TextSegment = { text: ' · ', isCode: false };

function listSegments(node: MarkdownNode): TextSegment[] {
  if (node.type === 'tr') {
    return node.children.flatMap((cell) => [CELL_SEPARATOR, ...listSegments(cell)]).slice(1);
  }
  if (node.children.length > 0) return node.children.flatMap(listSegments);
  const text = node.type === 'softbreak' ? ' ' : node.text;
  return [{ text, isCode: node.type === 'code_inline' }];
}

function createPassage(
  kind: Passage['kind'],
  segments: TextSegment[],
  anchor: PassageAnchor,
): Passage {
  const terms = segments.flatMap(({ text, isCode }) => listTerms(text, isCode));
  return { kind, segments, terms, anchor };
}

function splitCode(code: string, anchor: PassageAnchor): Passage[] {
  return code
    .split('\n')
    .filter(Boolean)
    .map((line) => createPassage('code', [{ text: line.trim(), isCode: true }], anchor));
}

function splitNode(node: MarkdownNode, anchor: PassageAnchor): Passage[] {
  if (CONTAINER_TYPES.has(node.type)) {
    return node.children.flatMap((child) => splitNode(child, anchor));
  }
  if (node.type === 'fence') return splitCode(node.text, anchor);
  return [createPassage(node.type === 'heading' ? 'heading' : 'prose', listSegments(node), anchor)];
}

export function splitBlock({ format, text, anchor = {} }: SourceBlock): Passage[] {
  if (format === 'code') return splitCode(text, anchor);
  return parseMarkdown(text).flatMap((node) => splitNode(node, anchor));
}
