declare module 'markdown-it-container' {
  import type { MarkdownIt } from 'markdown-it';

  export default function containerPlugin(markdown: MarkdownIt, name: string): void;
}
