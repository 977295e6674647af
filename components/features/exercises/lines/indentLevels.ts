import { INDENT_WIDTH } from '@/src/editor/indentation';

export const MAX_INDENT_LEVEL = 5;

export function getIndentLevel(line: string): number {
  return Math.ceil(line.search(/\S|$/) / INDENT_WIDTH);
}

export function setIndentLevel(line: string, level: number): string {
  return ' '.repeat(level * INDENT_WIDTH) + line.trimStart();
}
