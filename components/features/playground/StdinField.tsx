import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { CODE_INPUT_PROPS } from '@/components/code/codeInputProps';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/src/queries/settings';
import { FONT_FAMILIES } from '@/src/theme/fonts';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { getCodeLineHeight } from '@/src/theme/metrics';
import { useColors } from '@/src/theme/ThemeContext';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';
import { useFontScale } from '@/src/theme/useFontScale';

const VERTICAL_PADDING = 10;

interface StdinFieldProps {
  value: string;
  maxVisibleLineCount: number;
  isActive: boolean;
  onFocus: () => void;
  onChange: (stdin: string) => void;
}

export function StdinField({
  value,
  maxVisibleLineCount,
  isActive,
  onFocus,
  onChange,
}: StdinFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { codeFontSize } = useSettings();
  const fontScale = useFontScale();
  const lineHeight = getCodeLineHeight(codeFontSize);
  const lineCount = Math.min(value.split('\n').length, maxVisibleLineCount);

  return (
    <View
      className={mergeClasses(
        'overflow-hidden rounded-panel border bg-surface pt-3',
        isActive ? 'border-primary' : 'border-border',
      )}
    >
      <Text variant="overline" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="px-3.5">
        {t('playground.stdin.heading')}
      </Text>
      <TextInput
        multiline
        aria-label={t('playground.stdin.label')}
        placeholder={t('playground.stdin.placeholder')}
        placeholderTextColor={colors.codeComment}
        {...CODE_INPUT_PROPS}
        textAlignVertical="top"
        className="min-h-11 px-3.5"
        style={{
          height: lineCount * lineHeight * fontScale + 2 * VERTICAL_PADDING,
          paddingVertical: VERTICAL_PADDING,
          color: colors.codeText,
          fontFamily: FONT_FAMILIES.mono,
          fontSize: codeFontSize,
          lineHeight,
        }}
        value={value}
        onFocus={onFocus}
        onChangeText={onChange}
      />
    </View>
  );
}
