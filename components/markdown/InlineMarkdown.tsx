import type { ReactNode } from 'react';

import { Text, TextSpan, type TextProps } from '@/components/ui/Text';
import { parseInlineMarkdown, type MarkdownNode } from '@/src/content/parseMarkdown';
import { TEXT_VARIANTS } from '@/src/theme/typography';

/** Roboto Mono looks larger than Be Vietnam Pro at the same size. */
const INLINE_CODE_SCALE = 0.92;

function renderNodes(nodes: MarkdownNode[], codeFontSize: number): ReactNode[] {
  return nodes.map((node, index) => {
    switch (node.type) {
      case 'strong':
        return (
          <TextSpan key={index} font="bold" color="text">
            {renderNodes(node.children, codeFontSize)}
          </TextSpan>
        );
      case 'em':
        return (
          <TextSpan key={index} font="italic">
            {renderNodes(node.children, codeFontSize)}
          </TextSpan>
        );
      case 'code_inline':
        return (
          <TextSpan
            key={index}
            font="mono"
            color="text"
            className="bg-text-muted/10"
            style={{ fontSize: codeFontSize, letterSpacing: 0 }}
          >
            {node.text}
          </TextSpan>
        );
      case 'softbreak':
        return ' ';
      case 'hardbreak':
        return '\n';
      default:
        return node.text;
    }
  });
}

type InlineProps = Omit<TextProps, 'children'>;

export function InlineNodes({
  nodes,
  variant = 'body',
  ...props
}: InlineProps & { nodes: MarkdownNode[] }): ReactNode {
  return (
    <Text variant={variant} {...props}>
      {renderNodes(nodes, TEXT_VARIANTS[variant].fontSize * INLINE_CODE_SCALE)}
    </Text>
  );
}

/** One run of text with bold, italic and inline code. */
export function InlineMarkdown({ source, ...props }: InlineProps & { source: string }): ReactNode {
  const nodes = parseInlineMarkdown(source.trim());
  return <InlineNodes nodes={nodes} {...props} />;
}
