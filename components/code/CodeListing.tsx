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
  /** Counts backwards, so that the lines after a new or moved mark stay mounted. */
  key: number;
  firstLineNumber: number;
  mark: LineMark | undefined;
  lines: CodeSpan[][];
}

/** Bounds the bitmap of one text view, and what a screen reader reads in one go. */
const MAX_GROUP_LINE_COUNT = 20;

function groupLines(lines: CodeSpan[][], marks?: ReadonlyMap<number, LineMark>): LineGroup[] {
  const groups: LineGroup[] = [];
  for (const [index, spans] of [...lines.entries()].reverse()) {
    const lineNumber = index + 1;
    const mark = marks?.get(lineNumber);
    const nextGroup = lineNumber % MAX_GROUP_LINE_COUNT === 0 ? undefined : groups[0];
    if (nextGroup && nextGroup.mark === mark) {
      nextGroup.lines.unshift(spans);
      nextGroup.firstLineNumber = lineNumber;
    } else {
      const key = nextGroup ? nextGroup.key - 1 : lineNumber;
      groups.unshift({ key, firstLineNumber: lineNumber, mark, lines: [spans] });
    }
  }
  return groups;
}

function formatGutter({ firstLineNumber, mark, lines }: LineGroup, digitCount: number): string {
  return lines
    .map((_, index) => String(firstLineNumber + index).padStart(digitCount) + (mark?.symbol ?? ' '))
    .join('\n');
}

function formatMarkedLines({ mark, lines }: LineGroup): string | undefined {
  if (!mark) return undefined;
  const code = lines.map(joinSpans).join('\n');
  return `${mark.label}: ${code}`;
}

function CodeLines({ group: { lines, firstLineNumber } }: { group: LineGroup }): ReactNode {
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

interface NumberedLinesProps {
  lines: CodeSpan[][];
  /** Marks by 1-based line number. */
  marks?: ReadonlyMap<number, LineMark>;
}

function NumberedLines({ lines, marks }: NumberedLinesProps): ReactNode {
  const colors = useColors();
  const groups = groupLines(lines, marks);
  const digitCount = String(lines.length).length;

  function getTintStyle({ mark }: LineGroup): ViewStyle | undefined {
    return mark && { backgroundColor: colors[TONES[mark.tone].background] };
  }

  return (
    <View className="flex-row">
      <View aria-hidden>
        {groups.map((group) => (
          <View key={group.key} className="pl-2.5 pr-1" style={getTintStyle(group)}>
            <CodeText color={group.mark ? TONES[group.mark.tone].foreground : 'codeComment'}>
              {formatGutter(group, digitCount)}
            </CodeText>
          </View>
        ))}
      </View>
      <CodeScrollView className="flex-1" contentContainerClassName="grow pb-3.5">
        <View className="grow">
          {groups.map((group) => (
            <View key={group.key} className="pr-3.5" style={getTintStyle(group)}>
              <CodeText aria-label={formatMarkedLines(group)}>
                <CodeLines group={group} />
              </CodeText>
            </View>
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
  marks,
  highlightedLineCount = Infinity,
}: CodeListingProps): ReactNode {
  const lines = highlightFirstLines(code.trimEnd(), highlightedLineCount);
  return <NumberedLines lines={lines} marks={marks} />;
}
