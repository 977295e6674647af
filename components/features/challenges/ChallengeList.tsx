import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SearchList } from '@/components/layout/SearchList';
import { ListCardSegment } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Challenge } from '@/src/content/exerciseTypes';

import { ChallengeRow } from './ChallengeRow';

export interface ChallengeSection {
  label: string;
  challenges: Challenge[];
}

type ListItem = { key: string } & (
  | { type: 'banner' }
  | { type: 'label'; label: string }
  | { type: 'challenge'; challenge: Challenge; isFirst: boolean; isLast: boolean }
);

const BANNER_ITEM: ListItem = { key: 'banner', type: 'banner' };

function listSectionItems({ label, challenges }: ChallengeSection): ListItem[] {
  if (challenges.length === 0) return [];
  const rows = challenges.map((challenge, index): ListItem => ({
    key: `challenge:${challenge.id}`,
    type: 'challenge',
    challenge,
    isFirst: index === 0,
    isLast: index === challenges.length - 1,
  }));
  return [{ key: `label:${label}`, type: 'label', label }, ...rows];
}

interface ChallengeListProps {
  banner?: ReactElement;
  /** A section without challenges is omitted. */
  sections: ChallengeSection[];
  emptyState?: ReactElement;
}

export function ChallengeList({ banner, sections, emptyState }: ChallengeListProps): ReactNode {
  const sectionItems = sections.flatMap(listSectionItems);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'banner':
        return <View className="pt-0.5">{banner}</View>;
      case 'label':
        return (
          <View className="py-3">
            <SectionLabel label={item.label} />
          </View>
        );
      case 'challenge':
        return (
          <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <ChallengeRow challenge={item.challenge} />
          </ListCardSegment>
        );
    }
  }

  // FlatList mounts every row when its window ends in its header, so the banner is a row.
  return (
    <SearchList
      data={banner ? [BANNER_ITEM, ...sectionItems] : sectionItems}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      ItemSeparatorComponent={undefined}
      initialNumToRender={8}
    />
  );
}
