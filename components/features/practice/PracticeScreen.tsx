import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { CoverTile } from '@/components/course/Cover';
import { formatMasteryScore, MasteryRow } from '@/components/course/MasteryRow';
import { HeaderButton } from '@/components/layout/HeaderButton';
import { Screen } from '@/components/layout/Screen';
import { useScrollContentStyle } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { ListCardSegment } from '@/components/ui/ListCard';
import { PressableRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/src/content/types';
import type { Mastery } from '@/src/domain/mastery';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useCourseMastery } from '@/src/queries/mastery';
import { useCatalog } from '@/src/services/useCatalog';

import { ReviewCard } from './ReviewCard';
import { TopicSheet } from './TopicSheet';
import { TopicTiles } from './TopicTiles';

interface ModuleRowProps {
  module: Module;
  mastery: Mastery;
  onPress: () => void;
}

function ModuleRow({ module, mastery, onPress }: ModuleRowProps): ReactNode {
  const { t } = useTranslation();
  const { modules } = useCatalog();
  const label = t('practice.moduleLabel', {
    title: module.title,
    score: formatMasteryScore(mastery, t),
    level: t(`practice.mastery.levels.${mastery.level}`),
  });
  return (
    <ListCardSegment isFirst={module === modules[0]} isLast={module === modules.at(-1)}>
      <PressableRow aria-label={label} onPress={onPress}>
        <MasteryRow
          title={module.title}
          mastery={mastery}
          leading={<CoverTile module={module} />}
        />
      </PressableRow>
    </ListCardSegment>
  );
}

export function PracticeScreen({ navigation }: RootScreenProps<'Practice'>): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const contentStyle = useScrollContentStyle();
  const { getModuleMastery } = useCourseMastery();
  const [isTopicSheetVisible, setIsTopicSheetVisible] = useState(false);

  function startRound(lessonIds: string[]): void {
    setIsTopicSheetVisible(false);
    navigation.navigate('PracticeRound', { type: 'lessons', lessonIds });
  }

  return (
    <Screen>
      <StackHeader title={t('practice.title')}>
        <HeaderButton
          icon={ChartNoAxesColumn}
          label={t('progress.open')}
          onPress={() => navigation.navigate('Progress')}
        />
      </StackHeader>
      <FlatList
        data={catalog.modules}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={{ ...contentStyle, gap: 0 }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ReviewCard />
            <TopicTiles onChooseTopics={() => setIsTopicSheetVisible(true)} />
            <SectionLabel label={t('practice.byModule')} />
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" className="px-1 pt-3">
            {t('practice.mastery.explanation')}
          </Text>
        }
        renderItem={({ item: module }) => (
          <ModuleRow
            module={module}
            mastery={getModuleMastery(module.id)}
            onPress={() => startRound(catalog.getModuleLessons(module.id).map(({ id }) => id))}
          />
        )}
      />
      {isTopicSheetVisible && (
        <TopicSheet onStart={startRound} onDismiss={() => setIsTopicSheetVisible(false)} />
      )}
    </Screen>
  );
}
