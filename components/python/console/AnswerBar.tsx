import { useIsFocused } from '@react-navigation/native';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import { ProgramInput } from '@/components/code/ProgramInput';
import { Column } from '@/components/layout/Column';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';
import type { InputRequest } from '@/src/python/types';
import { mergeClasses } from '@/src/theme/mergeClasses';

import type { AnswerQueue } from './useAnswerQueue';

interface AnswerBarProps {
  /** It can be answered already, so that the field does not change between two prompts. */
  latestRequest: InputRequest | undefined;
  answerQueue: AnswerQueue;
}

export function AnswerBar({ latestRequest, answerQueue }: AnswerBarProps): ReactNode {
  const { draft, errorMessage, queuedCount, setDraft, submitDraft } = answerQueue;
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const isMasked = latestRequest?.isMasked ?? false;
  const label = t(isMasked ? 'run.console.maskedAnswer' : 'run.console.answer');
  useAnnouncement(errorMessage);

  useEffect(() => {
    if (isScreenFocused) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [isScreenFocused, latestRequest]);

  /** Some keyboards insert a line break at the cursor for Enter, and do not submit. */
  function handleChangeText(text: string): void {
    const isLineBreakInserted =
      text.length === draft.length + 1 && text.replaceAll('\n', '') === draft.replaceAll('\n', '');
    if (isLineBreakInserted) submitDraft();
    else setDraft(text);
  }

  return (
    <Column className="gap-1.5 py-2">
      {errorMessage && (
        <Text role="alert" variant="caption" color="danger" isScaleLimited>
          {errorMessage}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View
          className={mergeClasses(
            'flex-1 overflow-hidden rounded-3xl border-2 bg-surface',
            errorMessage ? 'border-danger' : 'border-primary',
          )}
        >
          <ProgramInput
            // On iOS a change of `multiline` drops the focus after focus() has been skipped as redundant.
            key={isMasked ? 'masked' : 'plain'}
            ref={inputRef}
            // A single-line field joins pasted lines, and a multiline field cannot be masked.
            multiline={!isMasked}
            secureTextEntry={isMasked}
            submitBehavior="submit"
            enterKeyHint="send"
            aria-label={label}
            placeholder={queuedCount > 0 ? t('run.console.queued', { count: queuedCount }) : label}
            maxVisibleLineCount={2}
            value={draft}
            onChangeText={handleChangeText}
            onSubmitEditing={submitDraft}
          />
        </View>
        <PressableScale aria-label={t('run.console.send')} pressedScale={0.9} onPress={submitDraft}>
          <View className="h-12 w-12 items-center justify-center rounded-full bg-primary">
            <Icon icon={CornerDownLeft} size={22} color="onPrimary" />
          </View>
        </PressableScale>
      </View>
    </Column>
  );
}
