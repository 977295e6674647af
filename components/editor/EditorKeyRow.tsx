import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale, type PressableScaleProps } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { MAX_CONTENT_WIDTH } from '@/src/theme/metrics';

import { CompletionRow } from './CompletionRow';
import { getKeyLayout, type EditorKey } from './editorKeys';
import type { EditorSession } from './useEditorSession';

const PADDING = 4;

/** The touch targets of keys adjoin, and the gap between two keys is their padding. */
function KeyButton({ children, ...props }: PressableScaleProps): ReactNode {
  return (
    <PressableScale isRepeatable className="flex-1 p-0.5" pressedScale={0.88} {...props}>
      <View
        className={mergeClasses(
          'h-10 items-center justify-center rounded-xl border border-border bg-surface',
          props['aria-expanded'] && 'border-primary bg-primary-soft',
        )}
      >
        {children}
      </View>
    </PressableScale>
  );
}

interface EditorKeyRowProps extends Pick<
  EditorSession,
  'callPage' | 'completionStore' | 'hasExtraKeys' | 'toggleExtraKeys'
> {
  hasCompletions: boolean;
}

/** Memoised, because its screen renders on every keystroke. */
export const EditorKeyRow = memo(function EditorKeyRow({
  callPage,
  completionStore,
  hasCompletions,
  hasExtraKeys,
  toggleExtraKeys,
}: EditorKeyRowProps): ReactNode {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const { mainRow, extraRows } = getKeyLayout(width - 2 * PADDING);

  function renderKey(key: EditorKey): ReactNode {
    return (
      <KeyButton
        key={key.name}
        aria-label={t(`editor.keys.${key.name}`)}
        onPress={() =>
          'text' in key ? callPage('insertText', key.text) : callPage('runCommand', key.name)
        }
      >
        {'text' in key ? (
          <Text font="monoBold" color="text" isScaleLimited>
            {key.text}
          </Text>
        ) : (
          <Icon icon={key.icon} size={18} />
        )}
      </KeyButton>
    );
  }

  return (
    <View
      role="toolbar"
      aria-label={t('editor.keyRow')}
      className="items-center border-t border-border bg-surface-muted"
    >
      <View style={{ width, padding: PADDING }}>
        {hasCompletions && <CompletionRow callPage={callPage} completionStore={completionStore} />}
        {hasExtraKeys &&
          extraRows.map((row, rowIndex) => (
            <View key={rowIndex} className="flex-row">
              {row.map(renderKey)}
            </View>
          ))}
        <View className="flex-row">
          {mainRow.map(renderKey)}
          <KeyButton
            aria-label={t('editor.moreKeys')}
            aria-expanded={hasExtraKeys}
            onPress={toggleExtraKeys}
          >
            <Icon icon={Ellipsis} size={18} color={hasExtraKeys ? 'primary' : 'text'} />
          </KeyButton>
        </View>
      </View>
    </View>
  );
});
