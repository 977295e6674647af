import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text, TextSpan } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';

import type { EditorSession } from './useEditorSession';

type CompletionRowProps = Pick<EditorSession, 'callPage' | 'completionStore'>;

/** A chip is not repeatable: the second tap of a double tap would hit the chip that replaced it. */
function CompletionChips({ callPage, completionStore }: CompletionRowProps): ReactNode {
  const { from, prefixLength, completions } = useStore(completionStore);
  return (
    <ScrollView
      // Resets the scroll offset for each word, and cancels a press on a chip of the previous one.
      key={from}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {completions.map((completion) => (
        <PressableScale
          key={completion}
          aria-label={t('editor.insertCompletion', { completion: completion.trimEnd() })}
          className="p-0.5"
          onPress={() => callPage('acceptCompletion', completion, from)}
        >
          <View className="h-10 min-w-11 items-center justify-center rounded-xl border border-border bg-surface px-3">
            <Text variant="bodySmall" font="mono" color="text" isScaleLimited>
              <TextSpan font="monoBold" color="primary">
                {completion.slice(0, prefixLength)}
              </TextSpan>
              {completion.slice(prefixLength).trimEnd()}
            </Text>
          </View>
        </PressableScale>
      ))}
    </ScrollView>
  );
}

/** The completion chips and Undo. Its height is the same with no chips. */
export function CompletionRow({ callPage, completionStore }: CompletionRowProps): ReactNode {
  return (
    <View className="flex-row">
      <CompletionChips callPage={callPage} completionStore={completionStore} />
      <PressableScale
        isRepeatable
        aria-label={t('editor.keys.undo')}
        className="h-11 w-11 items-center justify-center"
        pressedScale={0.88}
        onPress={() => callPage('runCommand', 'undo')}
      >
        <Icon icon={Undo2} size={18} />
      </PressableScale>
    </View>
  );
}
