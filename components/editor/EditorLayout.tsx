import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderBar } from '@/components/layout/HeaderBar';
import { ScreenScrollView, useScrollContentStyle } from '@/components/layout/ScreenScrollView';
import { useBottomInset } from '@/components/layout/useBottomInset';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';

import { EditorKeyRow } from './EditorKeyRow';
import type { EditorSession } from './useEditorSession';
import type { ResultScroll } from './useResultScroll';

const EXPANDED_CONTENT_STYLE = { flex: 1, gap: 8, paddingTop: 0, paddingBottom: 8 };

interface EditorLayoutProps {
  session: EditorSession;
  resultScroll: ResultScroll;
  header: ReactNode;
  footer?: ReactNode;
  /** While the editor is expanded, these two replace `header` and `footer`. */
  title?: string;
  actions: ReactNode;
  /** True while a panel covers the editor. The panel then gets the space of the key row. */
  isEditorCovered?: boolean;
  children: ReactNode;
}

/**
 * The body of a screen with a `CodeEditor`. While the keyboard is open it does not scroll, and
 * `children` share the space above the key row. The tree keeps its shape, so the WebView stays.
 */
export function EditorLayout({
  session,
  resultScroll,
  header,
  footer,
  title,
  actions,
  isEditorCovered = false,
  children,
}: EditorLayoutProps): ReactNode {
  const { activeField, isExpanded, canFitBars, keyboardHeight, stopTyping } = session;
  const { scrollViewRef, contentRef, setScrollOffset, setViewportHeight, disableAutoScroll } =
    resultScroll;
  const contentStyle = useScrollContentStyle();
  const bottomInset = useBottomInset();
  const hasKeyRow = activeField === 'code' && !isEditorCovered;
  const hasBottomSpacer = isExpanded || (hasKeyRow && !footer);

  const handleTypingChange = useEffectEvent(() => {
    if (activeField) disableAutoScroll();
    if (isExpanded) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  });
  useEffect(() => handleTypingChange(), [activeField, isExpanded]);

  // The content above the editor returns when it collapses, and can push it off screen.
  const handleCollapse = useEffectEvent(() => {
    if (!resultScroll.isAutoScrollEnabled()) resultScroll.revealCode();
  });
  useEffect(() => (isExpanded ? () => handleCollapse() : undefined), [isExpanded]);

  return (
    <>
      {!isExpanded && header}
      {isExpanded && canFitBars && (
        <HeaderBar>
          <IconButton icon={ChevronDown} label={t('editor.hideKeyboard')} onPress={stopTyping} />
          {title !== undefined && (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              isScaleLimited
              className="flex-1"
            >
              {title}
            </Text>
          )}
          {actions}
        </HeaderBar>
      )}
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEnabled={!isExpanded}
        // Otherwise a tap on the editor closes the keyboard that the stdin field opened.
        keyboardShouldPersistTaps="always"
        contentContainerStyle={isExpanded ? { flex: 1 } : { flexGrow: 1 }}
        scrollEventThrottle={16}
        onLayout={(event) =>
          setViewportHeight(event.nativeEvent.layout.height - (footer ? 0 : bottomInset))
        }
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
        onScrollBeginDrag={disableAutoScroll}
      >
        <View ref={contentRef} style={[contentStyle, isExpanded && EXPANDED_CONTENT_STYLE]}>
          {children}
        </View>
      </ScreenScrollView>
      {hasKeyRow && (
        <EditorKeyRow
          callPage={session.callPage}
          completionStore={session.completionStore}
          hasCompletions={canFitBars}
          hasExtraKeys={session.hasExtraKeys}
          toggleExtraKeys={session.toggleExtraKeys}
        />
      )}
      {!isExpanded && footer}
      {hasBottomSpacer && (
        <View
          testID="editor-bottom-spacer"
          className="bg-surface-muted"
          // The toolbar of a hardware keyboard is shorter than the tab bar.
          style={{ height: Math.max(keyboardHeight, bottomInset) }}
        />
      )}
    </>
  );
}
