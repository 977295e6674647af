import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CoverTile } from '@/components/course/Cover';
import { formatMasteryScore, MasteryRow } from '@/components/course/MasteryRow';
import { HeaderButton } from '@/components/layout/HeaderButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { StackHeader } from '@/components/layout/StackHeader';
import { ListCardSegment } from '@/components/ui/ListCard';
import { PressableRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/src/content/types';
import type { CourseMastery } from '@/src/domain/courseMastery';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useCourseMastery } from '@/src/queries/mastery';
import { useCatalog } from '@/src/services/useCatalog';

import { ReviewCard } from './ReviewCard';
import { TopicSheet } from './TopicSheet';
import { TopicTiles } from './TopicTiles';

interface ModuleRowProps {
  module: Module;
  courseMastery: CourseMastery;
  onStart: (lessonIds: string[]) => void;
}

function ModuleRow({ module, courseMastery, onStart }: ModuleRowProps): ReactNode {
  const { modules, getModuleLessons } = useCatalog();
  const mastery = courseMastery.getModuleMastery(module.id);
  const label = t('practice.moduleLabel', {
    title: module.title,
    score: formatMasteryScore(mastery),
    level: t(`practice.mastery.levels.${mastery.level}`),
  });
  return (
    <ListCardSegment isFirst={module === modules[0]} isLast={module === modules.at(-1)}>
      <PressableRow
        aria-label={label}
        onPress={() => onStart(getModuleLessons(module.id).map(({ id }) => id))}
      >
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
  const { modules } = useCatalog();
  const courseMastery = useCourseMastery();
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
      <ScreenList
        data={modules}
        initialNumToRender={5}
        ItemSeparatorComponent={undefined}
        ListHeaderComponent={
          <View className="gap-3">
            <ReviewCard />
            <TopicTiles onChooseTopics={() => setIsTopicSheetVisible(true)} />
            <SectionLabel label={t('practice.byModule')} />
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" className="px-1">
            {t('practice.mastery.explanation')}
          </Text>
        }
        renderItem={({ item: module }) => (
          <ModuleRow module={module} courseMastery={courseMastery} onStart={startRound} />
        )}
      />
      {isTopicSheetVisible && (
        <TopicSheet onStart={startRound} onDismiss={() => setIsTopicSheetVisible(false)} />
      )}
    </Screen>
  );
}
