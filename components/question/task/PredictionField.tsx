import Play from 'lucide-react-native/icons/play';
import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { CODE_INPUT_PROPS } from '@/components/code/codeInputProps';
import { useScrollIntoView } from '@/components/layout/useScrollIntoView';
import { Button } from '@/components/ui/Button';
import { t } from '@/src/i18n/i18n';
import { useSettings } from '@/src/queries/settings';
import { useKeyboardHeight } from '@/src/services/useKeyboardHeight';
import { FONT_FAMILIES } from '@/src/theme/fonts';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useColors } from '@/src/theme/ThemeContext';
import { useCharacterWidth } from '@/src/theme/useCharacterWidth';

/** Five times the longest expected output. */
const MAX_PREDICTION_LENGTH = 100;

/** Fits the placeholder and the padding. In a narrower row, the button wraps. */
const MIN_COLUMN_COUNT = 18;

interface PredictionFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** Not called while `value` is blank. */
  onSubmit: () => void;
}

export function PredictionField({ value, onChange, onSubmit }: PredictionFieldProps): ReactNode {
  const colors = useColors();
  const { codeFontSize } = useSettings();
  const characterWidth = useCharacterWidth(codeFontSize);
  const keyboardHeight = useKeyboardHeight();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const rowRef = useScrollIntoView(isFocused && keyboardHeight > 0, keyboardHeight);

  function handleSubmit(): void {
    if (value.trim() === '') {
      inputRef.current?.focus();
    } else {
      inputRef.current?.blur();
      onSubmit();
    }
  }

  return (
    <View ref={rowRef} className="flex-row flex-wrap items-center justify-end gap-2">
      <TextInput
        ref={inputRef}
        aria-label={t('tasks.prediction.placeholder')}
        placeholder={t('tasks.prediction.placeholder')}
        placeholderTextColor={colors.textMuted}
        {...CODE_INPUT_PROPS}
        returnKeyType="done"
        maxLength={MAX_PREDICTION_LENGTH}
        className={mergeClasses(
          'min-h-12 min-w-0 shrink grow rounded-2xl border-2 bg-surface px-2.5 py-2',
          isFocused ? 'border-accent' : 'border-text-muted/30',
        )}
        style={{
          flexBasis: MIN_COLUMN_COUNT * characterWidth,
          color: colors.codeText,
          fontFamily: FONT_FAMILIES.mono,
          fontSize: codeFontSize,
        }}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={handleSubmit}
      />
      <Button
        variant="soft"
        size="small"
        icon={Play}
        isIconFilled
        label={t('tasks.check')}
        onPress={handleSubmit}
      />
    </View>
  );
}
