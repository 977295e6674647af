import type { ReactNode } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  Platform,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { FONT_FAMILIES, type FontName } from '@/src/theme/fonts';
import { useColors } from '@/src/theme/ThemeContext';
import {
  BAR_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantStyle,
} from '@/src/theme/typography';

/** `onPress` is omitted, because it would bypass the double-tap filter of `Pressable`. */
interface TextSpanProps extends Omit<NativeTextProps, 'onPress'> {
  color?: ColorToken;
  font?: FontName;
}

export interface TextProps extends TextSpanProps {
  variant?: TextVariant;
  /** For text in a bar or a control: limits system text scaling to BAR_MAX_FONT_SCALE. */
  isScaleLimited?: boolean;
}

/** NativeWind otherwise wraps every element in a stateful component, even one with no class. */
function getInteropOption({ className }: NativeTextProps): false | undefined {
  return className ? undefined : false;
}

/** A run of text inside a `Text`. It inherits whatever it does not set. */
export function TextSpan({ color, font, style, ...props }: TextSpanProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      cssInterop={getInteropOption(props)}
      style={[
        color && { color: colors[color] },
        font && { fontFamily: FONT_FAMILIES[font] },
        style,
      ]}
      {...props}
    />
  );
}

/** Android scales `lineHeight` past `fontScaleLimit`, so text at the limit uses the font's own. */
function getLineStyle(lineHeight: number, fontScaleLimit: number): TextStyle {
  const isLimited = Platform.OS === 'android' && PixelRatio.getFontScale() > fontScaleLimit;
  return isLimited ? { includeFontPadding: false } : { lineHeight };
}

export function Text({
  variant = 'body',
  color,
  font,
  isScaleLimited = false,
  maxFontSizeMultiplier = isScaleLimited ? BAR_MAX_FONT_SCALE : undefined,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle: TextVariantStyle = TEXT_VARIANTS[variant];
  const {
    color: variantColor,
    font: variantFont,
    maxFontScale,
    lineHeight,
    ...metrics
  } = variantStyle;
  const fontScaleLimit = maxFontSizeMultiplier ?? maxFontScale ?? MAX_FONT_SCALE;
  const baseStyle = {
    color: colors[color ?? variantColor],
    fontFamily: FONT_FAMILIES[font ?? variantFont],
    ...metrics,
    ...getLineStyle(lineHeight, fontScaleLimit),
  };
  return (
    <NativeText
      cssInterop={getInteropOption(props)}
      maxFontSizeMultiplier={fontScaleLimit}
      style={[baseStyle, style]}
      {...props}
    />
  );
}
