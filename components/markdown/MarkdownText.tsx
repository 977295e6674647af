import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeBlock } from '@/components/code/CodeBlock';
import { Text } from '@/components/ui/Text';
import { parseMarkdown, type MarkdownNode } from '@/src/content/parseMarkdown';

import { InlineNodes } from './InlineMarkdown';
import { MarkdownTable } from './MarkdownTable';

type BodyVariant = 'body' | 'bodySmall';

function renderBlocks(nodes: MarkdownNode[], variant: BodyVariant): ReactNode[] {
  return nodes.map((node, index) => {
    switch (node.type) {
      case 'heading':
        return (
          <InlineNodes
            key={index}
            nodes={node.children}
            role="heading"
            variant="heading"
            className="mt-3"
          />
        );
      case 'bullet_list':
      case 'ordered_list':
        return (
          <View key={index} className="gap-1.5">
            {node.children.map((item, itemIndex) => (
              <View key={itemIndex} className="flex-row gap-2.5 pl-1">
                <Text variant={variant} font="bold" color="primary">
                  {node.type === 'ordered_list' ? `${itemIndex + 1}.` : '•'}
                </Text>
                <View className="flex-1 gap-1.5">{renderBlocks(item.children, variant)}</View>
              </View>
            ))}
          </View>
        );
      case 'table':
        return <MarkdownTable key={index} node={node} />;
      case 'fence':
        return <CodeBlock key={index} code={node.text} isPython={node.language !== 'text'} />;
      default:
        return <InlineNodes key={index} nodes={node.children} variant={variant} />;
    }
  });
}

/** Headings, paragraphs, lists, tables and fences, which are Python unless marked `text`. */
export function MarkdownText({
  source,
  variant = 'body',
}: {
  source: string;
  variant?: BodyVariant;
}): ReactNode {
  const nodes = parseMarkdown(source);
  return <View className="gap-3">{renderBlocks(nodes, variant)}</View>;
}
