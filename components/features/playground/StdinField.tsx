import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeActionBar } from '@/components/code/CodeActionBar';
import { ProgramInput } from '@/components/code/ProgramInput';
import { useFieldPointerEvents } from '@/components/ui/fieldTouches';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { findStdinError } from './runInput';

interface StdinFieldProps {
  value: string;
  isActive: boolean;
  isKeyboardOpen: boolean;
  onFocus: () => void;
  onChange: (text: string) => void;
  /** Runs the program without `value`. */
  onPlay: () => void;
}

export function StdinField({
  value,
  isActive,
  isKeyboardOpen,
  onFocus,
  onChange,
  onPlay,
}: StdinFieldProps): ReactNode {
  const pointerEvents = useFieldPointerEvents();
  const errorMessage = findStdinError(value);
  return (
    <View
      className={mergeClasses(
        'overflow-hidden rounded-panel border bg-surface pt-3',
        isActive ? 'border-primary' : 'border-border',
        errorMessage && 'border-danger',
      )}
    >
      <Text
        variant={errorMessage ? 'caption' : 'overline'}
        color={errorMessage ? 'danger' : undefined}
        isScaleLimited
        className="px-3.5"
      >
        {errorMessage ?? t('playground.stdin.heading')}
      </Text>
      <View collapsable={false} style={{ pointerEvents }}>
        <ProgramInput
          multiline
          aria-label={t('playground.stdin.label')}
          placeholder={t('playground.stdin.placeholder')}
          maxVisibleLineCount={isKeyboardOpen && !isActive ? 1 : 4}
          value={value}
          onFocus={onFocus}
          onChangeText={onChange}
        />
      </View>
      {value !== '' && !isKeyboardOpen && (
        <CodeActionBar>
          <TextButton
            icon={Keyboard}
            label={t('run.play')}
            accessibilityHint={t('run.playHint')}
            onPress={onPlay}
          />
          <Text variant="caption" isScaleLimited className="ml-auto self-center">
            {t('playground.stdin.answerCount', { count: value.split('\n').length })}
          </Text>
        </CodeActionBar>
      )}
    </View>
  );
}
