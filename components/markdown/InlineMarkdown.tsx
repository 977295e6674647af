import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { Text, TextSpan, type TextProps } from '@/components/ui/Text';
import { parseInlineMarkdown, type MarkdownNode } from '@/src/content/parseMarkdown';
import { scaleWithText } from '@/src/theme/scaleWithText';
import { TEXT_VARIANTS, type TextVariantStyle } from '@/src/theme/typography';
import { CHARACTER_WIDTH_RATIO } from '@/src/theme/useCharacterWidth';

/** Roboto Mono looks larger than Be Vietnam Pro at the same size. */
const INLINE_CODE_SCALE = 0.92;

/** The window's width minus that of the narrowest line, which is a list item in a callout. */
const MAX_LINE_INSET = 104;

/**
 * Native text breaks a word that is wider than its line at an arbitrary character, so `code` grows
 * with the system's text only while its longest word fits. `maxFontSizeMultiplier` is no substitute:
 * on iOS it also limits the line height, for the whole of a paragraph that starts with the code.
 */
function getCodeFontSize(code: string, { fontSize, maxFontScale }: TextVariantStyle): number {
  const codeFontSize = fontSize * INLINE_CODE_SCALE;
  const fontScale = scaleWithText(1, maxFontScale);
  if (fontScale <= 1) return codeFontSize;

  // The extra character allows for punctuation after the code.
  const characterCount = Math.max(...code.split(' ').map((word) => word.length)) + 1;
  const lineWidth = Dimensions.get('window').width - MAX_LINE_INSET;
  const fittingSize = lineWidth / (characterCount * CHARACTER_WIDTH_RATIO);
  return Math.min(codeFontSize, Math.max(codeFontSize, fittingSize) / fontScale);
}

function renderNodes(nodes: MarkdownNode[], variantStyle: TextVariantStyle): ReactNode[] {
  return nodes.map((node, index) => {
    switch (node.type) {
      case 'strong':
        return (
          <TextSpan key={index} font="bold" color="text">
            {renderNodes(node.children, variantStyle)}
          </TextSpan>
        );
      case 'em':
        return (
          <TextSpan key={index} font="italic">
            {renderNodes(node.children, variantStyle)}
          </TextSpan>
        );
      case 'code_inline':
        return (
          <TextSpan
            key={index}
            font="mono"
            color="text"
            className="bg-text-muted/10"
            style={{ fontSize: getCodeFontSize(node.text, variantStyle), letterSpacing: 0 }}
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

type InlineProps = Omit<TextProps, 'children' | 'isScaleLimited' | 'maxFontSizeMultiplier'>;

export function InlineNodes({
  nodes,
  variant = 'body',
  ...props
}: InlineProps & { nodes: MarkdownNode[] }): ReactNode {
  return (
    <Text variant={variant} {...props}>
      {renderNodes(nodes, TEXT_VARIANTS[variant])}
    </Text>
  );
}

/** One run of text with bold, italic and inline code. */
export function InlineMarkdown({ source, ...props }: InlineProps & { source: string }): ReactNode {
  const nodes = parseInlineMarkdown(source.trim());
  return <InlineNodes nodes={nodes} {...props} />;
}
