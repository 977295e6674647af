import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { useBottomInset } from '@/components/layout/useBottomInset';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useKeyboardHeight } from '@/src/services/useKeyboardHeight';

import { StopButton } from '../StopButton';
import type { PythonRun } from '../usePythonRun';
import { AnswerBar } from './AnswerBar';
import { ConsoleOutput } from './ConsoleOutput';
import { useAnswerQueue } from './useAnswerQueue';
import type { RunConsole } from './useRunConsole';

interface ConsoleProps {
  title: string;
  runConsole: RunConsole;
}

/** Stays mounted while it is closed, to keep the typed and queued answers of `run`. */
function Console({ title, runConsole, run }: ConsoleProps & { run: PythonRun }): ReactNode {
  const { isOpen, closeConsole, sendInput, stopRun } = runConsole;
  const keyboardHeight = useKeyboardHeight();
  const { height: windowHeight } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const answerQueue = useAnswerQueue(run, sendInput);
  if (!isOpen) return null;

  const paddingBottom = Math.max(keyboardHeight, bottomInset);
  return (
    <View className="absolute inset-0">
      <HeaderBar>
        <IconButton icon={ChevronDown} label={t('run.console.close')} onPress={closeConsole} />
        <Text role="heading" variant="heading" numberOfLines={1} isScaleLimited className="flex-1">
          {title}
        </Text>
        <StopButton onPress={stopRun} />
      </HeaderBar>
      <Column className="flex-1 pb-2">
        <ConsoleOutput
          run={run}
          heightAboveKeyboard={windowHeight - paddingBottom}
          onEndInput={() => sendInput(null)}
        />
      </Column>
      <View className="border-t border-border bg-surface-muted" style={{ paddingBottom }}>
        <AnswerBar latestRequest={run.inputRequests.at(-1)} answerQueue={answerQueue} />
      </View>
    </View>
  );
}

/** Shows a run's output and answer bar in place of `children`, while `runConsole` is open. */
export function ConsoleHost({
  children,
  ...props
}: ConsoleProps & { children: ReactNode }): ReactNode {
  const { liveRun, isOpen } = props.runConsole;
  return (
    <View className="flex-1">
      {/* `display: none`, or a change of view flattening, would detach an editor's WebView. */}
      <View
        collapsable={false}
        aria-hidden={isOpen}
        className="flex-1"
        style={isOpen && { opacity: 0, pointerEvents: 'none' }}
      >
        {children}
      </View>
      {liveRun && <Console {...props} run={liveRun} />}
    </View>
  );
}
