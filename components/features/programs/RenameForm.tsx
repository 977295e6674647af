import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MAX_NAME_LENGTH, normalizeName } from '@/src/editor/programNames';
import type { ProgramSummary } from '@/src/editor/programs';
import { t } from '@/src/i18n/i18n';
import { countCodePoints } from '@/src/python/limits';
import { useRenameProgram } from '@/src/queries/programList';
import { FONT_FAMILIES } from '@/src/theme/fonts';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useColors, useThemeScheme } from '@/src/theme/ThemeContext';
import { BAR_MAX_FONT_SCALE, TEXT_VARIANTS } from '@/src/theme/typography';

interface RenameFormProps {
  program: ProgramSummary;
  onRenamed: () => void;
}

export function RenameForm({ program, onRenamed }: RenameFormProps): ReactNode {
  const colors = useColors();
  const scheme = useThemeScheme();
  const { mutate: renameProgram } = useRenameProgram();
  const [text, setText] = useState(program.name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = normalizeName(text);
  const excessLength = countCodePoints(name) - MAX_NAME_LENGTH;

  function getErrorMessage(): string | undefined {
    if (name === '' && isSubmitted) return t('programs.rename.blank');
    if (excessLength <= 0) return undefined;
    return t('programs.rename.tooLong', { maxLength: MAX_NAME_LENGTH, excessLength });
  }
  const errorMessage = getErrorMessage();
  useAnnouncement(errorMessage);

  function submitName(): void {
    setIsSubmitted(true);
    if (name === '' || excessLength > 0) return;
    renameProgram({ programId: program.id, name }, { onSuccess: onRenamed });
  }

  return (
    <View className="gap-1.5 px-5 pb-3">
      <Text variant="overline" isScaleLimited className="px-1">
        {t('programs.rename.label')}
      </Text>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={t('programs.rename.label')}
          autoFocus
          selectTextOnFocus
          autoComplete="off"
          enterKeyHint="done"
          submitBehavior="submit"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          cursorColor={colors.primary}
          className={mergeClasses(
            'min-h-12 min-w-0 flex-1 rounded-full border bg-surface px-4 py-0',
            errorMessage ? 'border-danger' : 'border-primary-graphic',
          )}
          style={{
            color: colors.text,
            fontFamily: FONT_FAMILIES.medium,
            fontSize: TEXT_VARIANTS.body.fontSize,
          }}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitName}
        />
        <Button size="small" label={t('programs.rename.save')} onPress={submitName} />
      </View>
      {/* Two lines are reserved, so that an error does not move the field. */}
      <Text variant="caption" color="danger" isScaleLimited className="min-h-9 px-1">
        {errorMessage}
      </Text>
    </View>
  );
}
