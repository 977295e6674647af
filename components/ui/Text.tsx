import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { FONT_FAMILIES, type FontName } from '@/src/theme/fonts';
import { useColors } from '@/src/theme/ThemeContext';
import { TEXT_VARIANTS, type TextVariant, type TextVariantStyle } from '@/src/theme/typography';

interface TextSpanProps extends NativeTextProps {
  color?: ColorToken;
  font?: FontName;
}

export interface TextProps extends TextSpanProps {
  variant?: TextVariant;
}

/** A run of text inside a `Text`. It inherits whatever it does not set. */
export function TextSpan({ color, font, style, ...props }: TextSpanProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      style={[
        color && { color: colors[color] },
        font && { fontFamily: FONT_FAMILIES[font] },
        style,
      ]}
      {...props}
    />
  );
}

export function Text({ variant = 'body', color, font, style, ...props }: TextProps): ReactNode {
  const variantStyle: TextVariantStyle = TEXT_VARIANTS[variant];
  const { color: variantColor, font: variantFont, maxFontScale, ...metrics } = variantStyle;
  return (
    <TextSpan
      color={color ?? variantColor}
      font={font ?? variantFont}
      maxFontSizeMultiplier={maxFontScale}
      style={[metrics, style]}
      {...props}
    />
  );
}
