import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/theme/tones';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListCard } from './ListCard';
import { LinkRow } from './ListRow';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface Tile {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

/** Two or three links side by side. At a compact width they are the rows of one card. */
export function TileRow({ tiles }: { tiles: Tile[] }): ReactNode {
  const isCompact = useIsCompactWidth();
  if (isCompact) {
    return (
      <ListCard>
        {tiles.map(({ icon, tone, ...rowProps }) => (
          <LinkRow
            key={rowProps.title}
            leading={<IconTile icon={icon} tone={tone} />}
            {...rowProps}
          />
        ))}
      </ListCard>
    );
  }

  const isNarrow = tiles.length > 2;
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ icon, tone, title, detail, onPress }) => (
        <Card key={title} className="flex-1 px-0 py-0">
          <PressableScale
            aria-label={`${title}, ${detail}`}
            className={isNarrow ? 'grow py-3.5 pl-3' : 'grow py-3.5 pl-3.5 pr-2'}
            onPress={onPress}
          >
            <IconTile icon={icon} tone={tone} />
            <Text variant={isNarrow ? 'labelSmall' : 'label'} numberOfLines={1} className="mt-2.5">
              {title}
            </Text>
            <Text variant="caption" numberOfLines={isNarrow ? 1 : 2}>
              {detail}
            </Text>
          </PressableScale>
        </Card>
      ))}
    </View>
  );
}
