import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useSettings } from '@/src/queries/settings';
import { FONT_FAMILIES } from '@/src/theme/fonts';
import { getCodeLineHeight } from '@/src/theme/metrics';
import { useColors } from '@/src/theme/ThemeContext';
import { useFontScale } from '@/src/theme/useFontScale';

import { CODE_INPUT_PROPS } from './codeInputProps';

const MIN_HEIGHT = 44;
const VERTICAL_PADDING = 11;

interface ProgramInputProps extends Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInput>;
  value: string;
  maxVisibleLineCount: number;
}

/** A field for lines that a program reads. It grows with them, and the keyboard corrects nothing. */
export function ProgramInput({ maxVisibleLineCount, ...props }: ProgramInputProps): ReactNode {
  const colors = useColors();
  const { codeFontSize } = useSettings();
  const fontScale = useFontScale();
  const lineHeight = getCodeLineHeight(codeFontSize);

  function getFieldHeight(lineCount: number): number {
    return Math.max(MIN_HEIGHT, lineCount * lineHeight * fontScale + 2 * VERTICAL_PADDING);
  }

  return (
    <TextInput
      placeholderTextColor={colors.codeComment}
      {...CODE_INPUT_PROPS}
      textAlignVertical="top"
      className="px-3.5"
      style={{
        minHeight: getFieldHeight(props.value.split('\n', maxVisibleLineCount).length),
        // A multiline field grows by itself when a line wraps.
        maxHeight: getFieldHeight(maxVisibleLineCount),
        paddingVertical: VERTICAL_PADDING,
        color: colors.codeText,
        fontFamily: FONT_FAMILIES.mono,
        fontSize: codeFontSize,
        lineHeight,
      }}
      {...props}
    />
  );
}
