import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { EditorCommand } from '@/src/editor/pageProtocol';
import type { editor } from '@/src/i18n/en';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

import type { EditorSession } from './useEditorSession';

type EditorKey =
  { name: EditorCommand; icon: LucideIcon } | { name: keyof typeof editor.keys; text: string };

/** The keys that a beginner needs most come first, because the row scrolls. */
const KEYS: EditorKey[] = [
  { name: 'indent', icon: ArrowRightToLine },
  { name: 'openParenthesis', text: '(' },
  { name: 'closeParenthesis', text: ')' },
  { name: 'colon', text: ':' },
  { name: 'doubleQuote', text: '"' },
  { name: 'equals', text: '=' },
  { name: 'cursorLeft', icon: ChevronLeft },
  { name: 'cursorRight', icon: ChevronRight },
  { name: 'undo', icon: Undo2 },
  { name: 'outdent', icon: ArrowLeftToLine },
  { name: 'openBracket', text: '[' },
  { name: 'closeBracket', text: ']' },
  { name: 'openBrace', text: '{' },
  { name: 'closeBrace', text: '}' },
  { name: 'underscore', text: '_' },
  { name: 'comma', text: ',' },
  { name: 'period', text: '.' },
  { name: 'singleQuote', text: "'" },
  { name: 'plus', text: '+' },
  { name: 'minus', text: '-' },
  { name: 'asterisk', text: '*' },
  { name: 'slash', text: '/' },
  { name: 'percent', text: '%' },
  { name: 'lessThan', text: '<' },
  { name: 'greaterThan', text: '>' },
  { name: 'exclamationMark', text: '!' },
  { name: 'hash', text: '#' },
  { name: 'backslash', text: '\\' },
  { name: 'redo', icon: Redo2 },
];

/** Memoised, because its screen renders on every keystroke. */
export const EditorKeyRow = memo(function EditorKeyRow({
  callPage,
}: Pick<EditorSession, 'callPage'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="toolbar"
      aria-label={t('editor.keyRow')}
      className="border-t border-border bg-surface-muted"
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-2 py-1.5"
      >
        {KEYS.map((key) => (
          <PressableScale
            key={key.name}
            isRepeatable
            aria-label={t(`editor.keys.${key.name}`)}
            pressedScale={0.88}
            onPress={() =>
              'text' in key ? callPage('insertText', key.text) : callPage('runCommand', key.name)
            }
          >
            <View className="h-11 w-11 items-center justify-center rounded-xl border border-border bg-surface">
              {'text' in key ? (
                <Text font="monoBold" color="text" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                  {key.text}
                </Text>
              ) : (
                <Icon icon={key.icon} size={18} />
              )}
            </View>
          </PressableScale>
        ))}
      </ScrollView>
    </View>
  );
});
