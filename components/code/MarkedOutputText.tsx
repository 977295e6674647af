import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, TextSpan } from '@/components/ui/Text';
import { joinSpans } from '@/src/content/joinSpans';
import { t } from '@/src/i18n/i18n';
import { useSettings } from '@/src/queries/settings';
import { useCharacterWidth } from '@/src/theme/useCharacterWidth';

import { AutoScrollCodeView } from './AutoScrollCodeView';
import { CodeText } from './CodeText';
import { describeCode } from './describeCode';
import { findDifferenceColumn, type MarkedOutput } from './diffOutput';
import { revealWhitespace, WHITESPACE_SYMBOLS } from './whitespace';

/** Columns of the first difference that are scrolled into view. */
const VISIBLE_COLUMN_COUNT = 6;

const MARK_STYLES = {
  missing: { color: 'codeText', className: 'bg-primary-graphic/25' },
  unexpected: { color: 'danger', className: 'bg-danger/10' },
} as const;

interface MarkedOutputTextProps {
  output: MarkedOutput;
  differenceKind: keyof typeof MARK_STYLES;
}

function isWhitespace(text: string): boolean {
  return text.trim() === '';
}

/** One side of an OutputComparison. A difference of only white space is drawn as symbols. */
export function MarkedOutputText({
  output: { spans, isTruncated },
  differenceKind,
}: MarkedOutputTextProps): ReactNode {
  const characterWidth = useCharacterWidth(useSettings().codeFontSize);
  const column = findDifferenceColumn(spans) ?? 0;
  const differences = spans.filter((span) => span.isDifferent).map((span) => span.text);
  const revealedText = differences.filter(isWhitespace).join('');
  const legend = WHITESPACE_SYMBOLS.filter(({ character }) => revealedText.includes(character))
    .map(({ name, symbol }) => t(`code.comparison.legend.${name}`, { symbol }))
    .join(', ');
  const label = t(`code.comparison.${differenceKind}`, {
    output: joinSpans(spans),
    differences: differences.map((text) => describeCode(text)).join(', '),
  });

  return (
    <View>
      <AutoScrollCodeView
        targetRange={{ x: column * characterWidth, width: VISIBLE_COLUMN_COUNT * characterWidth }}
      >
        <CodeText aria-label={differences.length > 0 ? label : undefined}>
          {spans.map(({ text, isDifferent }, index) =>
            isDifferent ? (
              <TextSpan key={index} font="monoBold" {...MARK_STYLES[differenceKind]}>
                {isWhitespace(text) ? revealWhitespace(text) : text}
              </TextSpan>
            ) : (
              text
            ),
          )}
          {isTruncated && <TextSpan color="textMuted">{`\n${t('run.truncated')}`}</TextSpan>}
        </CodeText>
      </AutoScrollCodeView>
      {legend !== '' && (
        <Text aria-hidden variant="caption" className="-mt-1.5 px-3.5 pb-3">
          {legend}
        </Text>
      )}
    </View>
  );
}
