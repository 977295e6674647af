import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCode } from '@/components/code/cheatSheet/RowCode';
import { RowResults } from '@/components/code/cheatSheet/RowResults';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import type { CheatSheetRow } from '@/src/content/cheatSheetTypes';
import { t } from '@/src/i18n/i18n';

/** The card's border and padding plus the row's padding, on one side. */
const ROW_INSET = 19;

export function RowSummary({
  row,
  isExpanded,
}: {
  row: CheatSheetRow;
  isExpanded: boolean;
}): ReactNode {
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-start justify-between gap-x-2">
        <RowCode code={row.code} reservedWidth={2 * ROW_INSET} />
        {row.changes.map((name) => (
          <Badge key={name} label={t('reference.sheet.changes', { name })} tone="streak" />
        ))}
      </View>
      <RowResults row={row} />
      <View className="flex-row items-end gap-2">
        <InlineMarkdown source={row.explanation} variant="caption" className="flex-1" />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
      </View>
    </View>
  );
}
