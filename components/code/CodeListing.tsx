import { Fragment, useMemo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';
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
  mark: LineMark | undefined;
  lines: CodeSpan[][];
}

/** Bounds the bitmap of one text view, and what a screen reader reads in one go. */
const MAX_GROUP_LINE_COUNT = 20;

function groupLines(lines: CodeSpan[][], marks?: ReadonlyMap<number, LineMark>): LineGroup[] {
  const groups: LineGroup[] = [];
  lines.forEach((spans, index) => {
    const mark = marks?.get(index + 1);
    const group = groups.at(-1);
    if (group && group.mark === mark && group.lines.length < MAX_GROUP_LINE_COUNT) {
      group.lines.push(spans);
    } else {
      groups.push({ firstLineNumber: index + 1, mark, lines: [spans] });
    }
  });
  return groups;
}

function formatGutter({ firstLineNumber, mark, lines }: LineGroup, digitCount: number): string {
  return lines
    .map((_, index) => String(firstLineNumber + index).padStart(digitCount) + (mark?.symbol ?? ' '))
    .join('\n');
}

function formatMarkedLines({ mark, lines }: LineGroup): string | undefined {
  if (!mark) return undefined;
  const code = lines.map((spans) => spans.map((span) => span.text).join('')).join('\n');
  return `${mark.label}: ${code}`;
}

interface CodeListingProps {
  code: string;
  /** Marks by 1-based line number. */
  marks?: ReadonlyMap<number, LineMark>;
}

/**
 * Numbered Python for a `CodePanel`. The numbers stay fixed while the code scrolls sideways, and
 * all lines have the same height.
 */
export function CodeListing({ code, marks }: CodeListingProps): ReactNode {
  const colors = useColors();
  const lines = useMemo(() => highlightPython(code.trimEnd()), [code]);
  const groups = groupLines(lines, marks);
  const digitCount = String(lines.length).length;

  function getTintStyle({ mark }: LineGroup): ViewStyle | undefined {
    return mark && { backgroundColor: colors[TONES[mark.tone].background] };
  }

  return (
    <View className="flex-row">
      <View aria-hidden>
        {groups.map((group) => (
          <View key={group.firstLineNumber} className="pl-2.5 pr-1" style={getTintStyle(group)}>
            <CodeText color={group.mark ? TONES[group.mark.tone].foreground : 'codeComment'}>
              {formatGutter(group, digitCount)}
            </CodeText>
          </View>
        ))}
      </View>
      <CodeScrollView className="flex-1" contentContainerClassName="grow pb-3.5">
        <View className="grow">
          {groups.map((group) => (
            <View key={group.firstLineNumber} className="pr-3.5" style={getTintStyle(group)}>
              <CodeText aria-label={formatMarkedLines(group)}>
                {group.lines.map((spans, index) => (
                  <Fragment key={index}>
                    {index > 0 && '\n'}
                    {/* An empty last line of a text view has no height. */}
                    {spans.length > 0 ? <CodeSpans spans={spans} /> : ' '}
                  </Fragment>
                ))}
              </CodeText>
            </View>
          ))}
        </View>
      </CodeScrollView>
    </View>
  );
}
