import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useWeakestLessons } from '@/src/queries/mastery';
import type { Tone } from '@/src/theme/tones';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

interface TileProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, detail, onPress }: TileProps): ReactNode {
  return (
    <PressableScale aria-label={`${title}, ${detail}`} className="flex-1" onPress={onPress}>
      <Card className="py-3.5 pl-3.5 pr-2">
        <IconTile icon={icon} tone={tone} />
        <Text variant="label" numberOfLines={1} className="mt-2.5">
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {detail}
        </Text>
      </Card>
    </PressableScale>
  );
}

export function TopicTiles({ onChooseTopics }: { onChooseTopics: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactWidth();
  const weakLessons = useWeakestLessons().map(({ lesson }) => lesson);
  const hasWeakLessons = weakLessons.length > 0;
  const tiles: TileProps[] = [
    {
      icon: Target,
      tone: 'streak',
      title: t('practice.weakestTopics.title'),
      detail: hasWeakLessons
        ? weakLessons.map(({ title }) => title).join(', ')
        : t('practice.weakestTopics.none'),
      onPress: () =>
        navigation.navigate(
          'PracticeRound',
          hasWeakLessons
            ? { type: 'lessons', lessonIds: weakLessons.map(({ id }) => id) }
            : { type: 'level' },
        ),
    },
    {
      icon: ListChecks,
      tone: 'info',
      title: t('practice.chooseTopics.title'),
      detail: t('practice.chooseTopics.detail'),
      onPress: onChooseTopics,
    },
  ];

  return isCompact ? (
    <ListCard>
      {tiles.map(({ icon, tone, ...rowProps }) => (
        <LinkRow
          key={rowProps.title}
          leading={<IconTile icon={icon} tone={tone} />}
          {...rowProps}
        />
      ))}
    </ListCard>
  ) : (
    <View className="flex-row gap-2">
      {tiles.map((tile) => (
        <Tile key={tile.title} {...tile} />
      ))}
    </View>
  );
}
