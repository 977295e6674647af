import { Fragment, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { highlightFirstLines, type CodeSpan } from '@/src/content/highlightPython';
import { joinSpans } from '@/src/content/joinSpans';
import { useColors } from '@/src/theme/ThemeContext';
import { TONES, type Tone } from '@/src/theme/tones';

import { CodeScrollView } from './CodeScrollView';
import { CodeSpans, CodeText } from './CodeText';

export interface LineMark {
  tone: Tone;
  /** One character beside the line number, so that marks do not differ by colour alone. */
  symbol: string;
  /** What a screen reader says before the marked lines. */
  label: string;
}

/** Consecutive lines with the same mark. One native text view draws them all. */
interface LineGroup {
  firstLineNumber: number;
  lastLineNumber: number;
  mark: LineMark | undefined;
}

interface KeyedLineGroup extends LineGroup {
  /** Counts backwards, so that the lines after a new or moved mark stay mounted. */
  key: number;
}

/** Bounds the bitmap of one text view, and the length of one screen reader announcement. */
const MAX_GROUP_LINE_COUNT = 20;

function groupLines(lineCount: number, marks?: ReadonlyMap<number, LineMark>): KeyedLineGroup[] {
  const groups: KeyedLineGroup[] = [];
  for (let lineNumber = lineCount; lineNumber > 0; lineNumber--) {
    const mark = marks?.get(lineNumber);
    // Line 1 is a group of its own, so the first step's mark redraws no other line.
    const nextGroup = lineNumber % MAX_GROUP_LINE_COUNT === 1 ? undefined : groups[0];
    if (nextGroup && nextGroup.mark === mark) {
      nextGroup.firstLineNumber = lineNumber;
    } else {
      const key = nextGroup ? nextGroup.key - 1 : lineNumber;
      groups.unshift({ key, firstLineNumber: lineNumber, lastLineNumber: lineNumber, mark });
    }
  }
  return groups;
}

function useTintStyle(mark: LineMark | undefined): ViewStyle | undefined {
  const colors = useColors();
  return mark && { backgroundColor: colors[TONES[mark.tone].background] };
}

function GutterGroup({
  firstLineNumber,
  lastLineNumber,
  mark,
  digitCount,
}: LineGroup & { digitCount: number }): ReactNode {
  const tintStyle = useTintStyle(mark);
  const labels = Array.from(
    { length: lastLineNumber - firstLineNumber + 1 },
    (_, index) => String(firstLineNumber + index).padStart(digitCount) + (mark?.symbol ?? ' '),
  );
  return (
    <View className="pl-2.5 pr-1" style={tintStyle}>
      <CodeText color={mark ? TONES[mark.tone].foreground : 'codeComment'}>
        {labels.join('\n')}
      </CodeText>
    </View>
  );
}

interface CodeLinesProps {
  lines: CodeSpan[][];
  firstLineNumber: number;
}

function CodeLines({ lines, firstLineNumber }: CodeLinesProps): ReactNode {
  // Empty lines become spaces, because an empty last line of a text view has no height.
  if (lines.flat().every(({ token }) => !token)) {
    return lines.map((spans) => joinSpans(spans) || ' ').join('\n');
  }
  return lines.map((spans, index) => (
    <Fragment key={firstLineNumber + index}>
      {index > 0 && '\n'}
      {spans.length > 0 ? <CodeSpans spans={spans} /> : ' '}
    </Fragment>
  ));
}

function CodeGroup({
  firstLineNumber,
  lastLineNumber,
  mark,
  allLines,
}: LineGroup & { allLines: CodeSpan[][] }): ReactNode {
  const tintStyle = useTintStyle(mark);
  const lines = allLines.slice(firstLineNumber - 1, lastLineNumber);
  return (
    <View className="pr-3.5" style={tintStyle}>
      <CodeText aria-label={mark && `${mark.label}: ${lines.map(joinSpans).join('\n')}`}>
        <CodeLines lines={lines} firstLineNumber={firstLineNumber} />
      </CodeText>
    </View>
  );
}

interface NumberedLinesProps {
  lines: CodeSpan[][];
  /** Marks by 1-based line number. */
  marks?: ReadonlyMap<number, LineMark>;
  /** Later lines are not mounted. */
  maxLineCount?: number;
}

function NumberedLines({ lines, marks, maxLineCount = Infinity }: NumberedLinesProps): ReactNode {
  const groups = groupLines(Math.min(lines.length, maxLineCount), marks);
  const digitCount = String(lines.length).length;
  return (
    <View className="flex-row">
      <View aria-hidden>
        {groups.map(({ key, ...group }) => (
          <GutterGroup key={key} {...group} digitCount={digitCount} />
        ))}
      </View>
      <CodeScrollView className="flex-1" contentContainerClassName="grow pb-3.5">
        <View className="grow">
          {groups.map(({ key, ...group }) => (
            <CodeGroup key={key} {...group} allLines={lines} />
          ))}
        </View>
      </CodeScrollView>
    </View>
  );
}

interface CodeListingProps extends Omit<NumberedLinesProps, 'lines'> {
  code: string;
  /** Later lines are plain text, which is much cheaper to draw. */
  highlightedLineCount?: number;
}

/**
 * Numbered Python for a `CodePanel`. The numbers stay fixed while the code scrolls sideways, and
 * all lines have the same height.
 */
export function CodeListing({
  code,
  highlightedLineCount = Infinity,
  ...props
}: CodeListingProps): ReactNode {
  const lines = highlightFirstLines(code.trimEnd(), highlightedLineCount);
  return <NumberedLines lines={lines} {...props} />;
}
