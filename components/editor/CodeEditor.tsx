import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CodePanel } from '@/components/code/CodePanel';
import { Button } from '@/components/ui/Button';
import { useFieldPointerEvents } from '@/components/ui/fieldTouches';
import { Text } from '@/components/ui/Text';
import { EDITOR_VERTICAL_PADDING } from '@/src/editor/pageProtocol';
import { t } from '@/src/i18n/i18n';
import { useSettings } from '@/src/queries/settings';
import { getCodeLineHeight } from '@/src/theme/metrics';
import { useFontScale } from '@/src/theme/useFontScale';

import { CodeLengthCounter } from './CodeLengthCounter';
import { EditorPage, type EditorDocumentProps } from './EditorPage';

const MIN_HEIGHT = 156;
/** Share of the window's height at which the editor stops growing and scrolls. */
const MAX_HEIGHT_RATIO = 0.36;
/** More lines than fit in that share of any window. */
const MAX_COUNTED_LINE_COUNT = 50;

interface CodeEditorProps extends EditorDocumentProps {
  ref: Ref<View>;
  /** A `CodeActionBar`. It is hidden while the editor is expanded. */
  children: ReactNode;
  /** Replaces MAX_HEIGHT_RATIO. */
  maxHeightRatio?: number;
}

/** A Python editor in a panel that grows with its code, or fills the space above the keyboard. */
export function CodeEditor({
  ref,
  children,
  maxHeightRatio = MAX_HEIGHT_RATIO,
  ...documentProps
}: CodeEditorProps): ReactNode {
  const { code, session } = documentProps;
  const { height: windowHeight } = useWindowDimensions();
  const fontScale = useFontScale();
  const pointerEvents = useFieldPointerEvents();
  const [pageKey, setPageKey] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const fontSize = useSettings().codeFontSize * fontScale;
  const lineHeight = getCodeLineHeight(fontSize);
  const lineCount = code.split('\n', MAX_COUNTED_LINE_COUNT).length;
  const contentHeight = lineCount * lineHeight + 2 * EDITOR_VERTICAL_PADDING;
  const height = Math.max(MIN_HEIGHT, Math.min(contentHeight, windowHeight * maxHeightRatio));

  return (
    <CodePanel ref={ref} style={session.isExpanded && { flex: 1 }}>
      <View
        // `pointerEvents` affects view flattening, and a change of that would detach the WebView.
        collapsable={false}
        style={[session.isExpanded ? { flex: 1 } : { minHeight: height }, { pointerEvents }]}
      >
        {hasFailed ? (
          <View className="grow items-center justify-center gap-3 p-4">
            <Text variant="bodySmall" className="text-center">
              {t('editor.loadFailed')}
            </Text>
            <Button
              variant="outline"
              size="small"
              icon={RotateCcw}
              label={t('common.tryAgain')}
              onPress={() => setHasFailed(false)}
            />
          </View>
        ) : (
          <EditorPage
            key={pageKey}
            {...documentProps}
            fontSize={fontSize}
            lineHeight={lineHeight}
            isScrollable={session.isExpanded || contentHeight > height}
            onProcessGone={() => setPageKey(pageKey + 1)}
            onLoadError={() => setHasFailed(true)}
          />
        )}
      </View>
      <CodeLengthCounter code={code} />
      {!session.isExpanded && children}
    </CodePanel>
  );
}
