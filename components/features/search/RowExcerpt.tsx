import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCode } from '@/components/code/cheatSheet/RowCode';
import { RowResults } from '@/components/code/cheatSheet/RowResults';
import type { CheatSheetRow } from '@/src/content/cheatSheetTypes';

/** The card's borders and padding, and its chevron. */
const RESERVED_WIDTH = 66;

export function RowExcerpt({ row }: { row: CheatSheetRow }): ReactNode {
  return (
    <View>
      <RowCode code={row.code} reservedWidth={RESERVED_WIDTH} />
      <RowResults row={row} />
    </View>
  );
}
