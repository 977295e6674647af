import { tags, type Tag } from '@lezer/highlight';

export type SyntaxToken =
  'codeKeyword' | 'codeString' | 'codeNumber' | 'codeFunction' | 'codeComment';

/** The colour token of each kind of Python syntax, for code blocks and the editor alike. */
export const SYNTAX_STYLES: { tag: Tag[]; class: SyntaxToken }[] = [
  { tag: [tags.keyword], class: 'codeKeyword' },
  { tag: [tags.string], class: 'codeString' },
  { tag: [tags.number, tags.bool, tags.null, tags.escape], class: 'codeNumber' },
  {
    tag: [
      tags.function(tags.variableName),
      tags.function(tags.propertyName),
      tags.className,
      tags.meta,
    ],
    class: 'codeFunction',
  },
  { tag: [tags.comment], class: 'codeComment' },
];
