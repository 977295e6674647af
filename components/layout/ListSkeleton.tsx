import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { t } from '@/src/i18n/i18n';

import { useScrollContentStyle } from './ScreenScrollView';

/** The width of each row's title. */
const TITLE_WIDTHS = ['62%', '48%', '70%', '54%', '66%', '44%'] as const;

interface ListSkeletonProps {
  /** The height of a card above the rows. */
  headerHeight?: number;
  /** Adds a `SectionLabel` above the rows. */
  hasLabel?: boolean;
  /** The height of a row's content, without its padding. */
  rowHeight: number;
  /** Adds a leading tile of this width to each row. */
  tileWidth?: number;
  /** Puts the rows in one card, instead of one card each. */
  isGrouped?: boolean;
}

/** The `skeleton` of a `QueryBoundary`. Give it the list's own sizes, so that nothing shifts. */
export function ListSkeleton({
  headerHeight,
  hasLabel = false,
  rowHeight,
  tileWidth,
  isGrouped = false,
}: ListSkeletonProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  const rows = TITLE_WIDTHS.map((width) => (
    <View key={width} className="flex-row gap-3" style={{ height: rowHeight }}>
      {tileWidth !== undefined && (
        <View className="rounded-tile bg-surface-muted" style={{ width: tileWidth }} />
      )}
      <View className="flex-1 justify-center gap-2.5">
        <View className="h-3.5 rounded-full bg-border" style={{ width }} />
        <View className="h-2.5 w-1/3 rounded-full bg-surface-muted" />
      </View>
    </View>
  ));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 overflow-hidden"
      style={contentStyle}
    >
      {headerHeight !== undefined && (
        <Card className="gap-4" style={{ height: headerHeight }}>
          <View className="mt-2 h-3.5 w-2/5 rounded-full bg-border" />
          <View className="flex-1 rounded-tile bg-surface-muted" />
        </Card>
      )}
      {hasLabel && <View className="mb-0.5 ml-1 mt-2.5 h-3 w-24 rounded-full bg-border" />}
      {isGrouped ? (
        <ListCard>{rows}</ListCard>
      ) : (
        rows.map((row) => (
          <Card key={row.key} className={tileWidth === undefined ? 'py-3' : 'px-3 py-3'}>
            {row}
          </Card>
        ))
      )}
    </View>
  );
}
