import type { TFunction } from 'i18next';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CodeText, HighlightedCode } from '@/components/code/CodeText';
import { describeCode } from '@/components/code/describeCode';
import { wrapCode } from '@/components/code/wrapCode';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CheatSheetRow } from '@/src/content/cheatSheetTypes';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import { useSettings } from '@/src/queries/settings';
import { getCodeLineHeight, MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/src/theme/metrics';
import { useCharacterWidth } from '@/src/theme/useCharacterWidth';

/** The card's border and padding plus the row's padding, on one side. */
const ROW_INSET = 19;

function listResults(row: CheatSheetRow, t: TFunction): string[] {
  const variables = Object.entries(row.variables ?? {}).map(([name, value]) =>
    t('reference.sheet.variable', { name, value }),
  );
  return [row.output, row.value, ...variables, row.error].filter((text) => text !== undefined);
}

/** Returns the accessible name of the control that contains the row's RowSummary. */
export function describeRow(row: CheatSheetRow, t: TFunction): string {
  return [
    describeCode(row.code, t),
    t('reference.sheet.result', { result: describeCode(listResults(row, t).join('\n'), t) }),
    ...(row.isResultVariable ? [t('reference.sheet.variableResult')] : []),
    ...row.changes.map((name) => t('reference.sheet.changes', { name })),
    stripInlineMarkdown(row.explanation),
  ].join('. ');
}

export function RowSummary({
  row,
  isExpanded,
}: {
  row: CheatSheetRow;
  isExpanded: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { codeFontSize } = useSettings();
  const columnWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const codeWidth = columnWidth - 2 * (SCREEN_GUTTER + ROW_INSET);
  const columnCount = Math.floor(codeWidth / useCharacterWidth(codeFontSize));
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-start justify-between gap-x-2">
        <CodeText className="grow">
          <HighlightedCode code={wrapCode(row.code, columnCount)} />
        </CodeText>
        {row.changes.map((name) => (
          <Badge key={name} label={t('reference.sheet.changes', { name })} tone="streak" />
        ))}
      </View>
      {listResults(row, t).map((text, index) => {
        const isError = text === row.error;
        const color = isError ? 'danger' : 'primary';
        return (
          <View key={index} className="flex-row gap-1.5">
            <View className="justify-center" style={{ height: getCodeLineHeight(codeFontSize) }}>
              <Icon icon={isError ? CircleX : ArrowRight} color={color} size={16} />
            </View>
            <CodeText color={color} className="flex-1">
              {text}
            </CodeText>
          </View>
        );
      })}
      {row.isResultVariable && (
        <Text variant="caption" color="primary" className="pl-[22px]">
          {t('reference.sheet.variableResult')}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <InlineMarkdown source={row.explanation} variant="caption" className="flex-1" />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
      </View>
    </View>
  );
}
