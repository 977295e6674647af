import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { CodePanel } from '@/components/code/CodePanel';
import { DrawingPlayer } from '@/components/code/drawing/DrawingPlayer';
import { TerminalView } from '@/components/code/TerminalView';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';
import { createScreenRenderer, renderLatestText } from '@/src/python/terminal/renderScreen';

import type { PythonRun } from '../usePythonRun';

/** A shorter interval between two prompts does not change the badge, which would flicker. */
const RUNNING_BADGE_DELAY_MS = 300;
/** Window width, at the default text size, from which the heading fits beside the controls. */
const MIN_WIDTH_FOR_HEADING = 385;
/** With less height above the keyboard, a drawing is beside the text instead of above it. */
const MIN_HEIGHT_FOR_STACKING = 440;

interface ConsoleOutputProps {
  run: PythonRun;
  heightAboveKeyboard: number;
  onEndInput: () => void;
}

export function ConsoleOutput({
  run: { chunks, drawing, inputRequest },
  heightAboveKeyboard,
  onEndInput,
}: ConsoleOutputProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [renderScreen] = useState(createScreenRenderer);
  const screen = useMemo(() => renderScreen(chunks), [renderScreen, chunks]);
  const isWaiting = inputRequest !== undefined;
  const [wasWaiting] = useDebounce(isWaiting, RUNNING_BADGE_DELAY_MS);
  const announcement = useMemo(
    () => (isWaiting ? renderLatestText(chunks) || t('run.status.waiting') : undefined),
    [isWaiting, chunks],
  );
  useAnnouncement(announcement);
  const isStacked = heightAboveKeyboard >= MIN_HEIGHT_FOR_STACKING;

  return (
    <CodePanel className="flex-1">
      <View className="flex-row items-center gap-2.5 px-3.5">
        {width / fontScale >= MIN_WIDTH_FOR_HEADING && (
          <Text role="heading" variant="overline" isScaleLimited>
            {t('content.code.output')}
          </Text>
        )}
        <View className="flex-1 items-start">
          {isWaiting || wasWaiting ? (
            <Badge isScaleLimited tone="info" icon={Keyboard} label={t('run.status.waiting')} />
          ) : (
            <Badge isScaleLimited tone="info" label={t('run.status.running')} />
          )}
        </View>
        <TextButton
          icon={ArrowRightToLine}
          color="textMuted"
          label={t('run.console.endInput')}
          accessibilityHint={t('run.console.endInputHint')}
          disabled={!isWaiting && !wasWaiting}
          onPress={onEndInput}
        />
      </View>
      <View className="flex-1" style={{ flexDirection: isStacked ? 'column' : 'row-reverse' }}>
        {drawing && (
          <View className={isStacked ? 'mb-2 h-[60%]' : 'w-[38%]'}>
            <DrawingPlayer isEmbedded commands={drawing} />
          </View>
        )}
        <View testID="program-output" className="flex-1">
          <TerminalView isWrapped screen={screen} hasCursor={isWaiting} />
        </View>
      </View>
    </CodePanel>
  );
}
