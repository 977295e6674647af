import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CodeScrollView } from '@/components/code/CodeScrollView';
import { CodeSpans, CodeText } from '@/components/code/CodeText';
import { describeCode } from '@/components/code/describeCode';
import { PressableScale } from '@/components/ui/PressableScale';
import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';
import { joinSpans } from '@/src/content/joinSpans';
import type { FaultyLineTask } from '@/src/content/taskTypes';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';

/** A symbol replaces the line number, so that states do not differ by colour alone. */
const LINE_STYLES = {
  idle: { className: '', color: 'codeComment', symbol: undefined },
  rejected: { className: 'bg-text-muted/10', color: 'codeText', symbol: undefined },
  faulty: { className: 'bg-accent-soft', color: 'accent', symbol: '›' },
  removed: { className: 'bg-danger-soft', color: 'danger', symbol: '−' },
  added: { className: 'bg-primary-soft', color: 'primary', symbol: '+' },
} as const;

interface Line {
  lineNumber: number;
  spans: CodeSpan[];
  state: keyof typeof LINE_STYLES;
}

interface LineButtonProps {
  line: Line;
  digitCount: number;
  isDisabled: boolean;
  onPress: () => void;
}

function LineButton({ line, digitCount, isDisabled, onPress }: LineButtonProps): ReactNode {
  const { lineNumber, spans, state } = line;
  const { className, color, symbol } = LINE_STYLES[state];
  const text = joinSpans(spans);
  if (text.trim() === '') return <View className="h-3" />;

  return (
    <PressableScale
      aria-label={t(`tasks.faultyLine.line.${state}`, { lineNumber, code: describeCode(text) })}
      disabled={isDisabled}
      pressedScale={0.98}
      onPress={onPress}
    >
      <View className={mergeClasses('min-h-11 flex-row items-center gap-2.5 px-3.5', className)}>
        <CodeText color={color}>{(symbol ?? String(lineNumber)).padStart(digitCount)}</CodeText>
        {state === 'removed' ? (
          <CodeText className="line-through">{text}</CodeText>
        ) : (
          <CodeText>
            <CodeSpans spans={spans} />
          </CodeText>
        )}
      </View>
    </PressableScale>
  );
}

interface SelectableLinesProps {
  task: FaultyLineTask;
  selectedLineNumber: number | undefined;
  /** Strikes out the faulty line, and adds its repair under it. */
  isRepaired: boolean;
  isDisabled: boolean;
  onSelectLine: (lineNumber: number) => void;
}

export function SelectableLines({
  task,
  selectedLineNumber,
  isRepaired,
  isDisabled,
  onSelectLine,
}: SelectableLinesProps): ReactNode {
  const faultyLines = useMemo(() => highlightPython(task.code.trimEnd()), [task]);
  const lines = faultyLines.flatMap((spans, index): Line[] => {
    const lineNumber = index + 1;
    const isFaulty = lineNumber === task.lineNumber;
    if (isFaulty && isRepaired) {
      return [
        { lineNumber, spans, state: 'removed' },
        { lineNumber, spans: highlightPython(task.solutionCode)[index] ?? [], state: 'added' },
      ];
    }
    if (lineNumber !== selectedLineNumber) return [{ lineNumber, spans, state: 'idle' }];
    return [{ lineNumber, spans, state: isFaulty ? 'faulty' : 'rejected' }];
  });

  return (
    <CodeScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow py-1.5">
      <View className="grow">
        {lines.map((line, index) => (
          <LineButton
            key={index}
            line={line}
            digitCount={String(faultyLines.length).length}
            isDisabled={isDisabled}
            onPress={() => onSelectLine(line.lineNumber)}
          />
        ))}
      </View>
    </CodeScrollView>
  );
}
