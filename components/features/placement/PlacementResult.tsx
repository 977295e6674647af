import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverBanner } from '@/components/course/Cover';
import { OverflowScrollView } from '@/components/layout/OverflowScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getStartModule, scoreModuleRanges, type PlacementAnswer } from '@/src/domain/placement';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { ModuleRangeRow } from './ModuleRangeRow';
import { PlacementActions } from './PlacementActions';

interface PlacementResultProps {
  answers: PlacementAnswer[];
  level: number;
}

export function PlacementResult({ answers, level }: PlacementResultProps): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const isCompact = useIsCompactWidth();
  const module = getStartModule(catalog, level);
  const lessons = catalog.getModuleLessons(module.id);
  const isBeyondCourse = level > module.order;
  const levelOutcome = level === 1 ? 'firstModule' : module.level;
  const outcome = isBeyondCourse ? 'beyondCourse' : levelOutcome;
  const title = t(`placement.outcomes.${outcome}.title`, { title: module.title });
  useAnnouncement(title);
  return (
    <>
      <OverflowScrollView>
        <View className="items-center gap-1 pt-3">
          <View className="absolute left-0 top-1">
            <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
          </View>
          <Mascot pose={level === 1 ? 'default' : 'success'} size={isCompact ? 88 : 160} />
          <Text role="heading" variant={isCompact ? 'title' : 'display'} className="text-center">
            {title}
          </Text>
          <Text className="text-center">{t(`placement.outcomes.${outcome}.message`)}</Text>
        </View>
        <CoverBanner
          module={module}
          overline={t('placement.modulePosition', {
            order: module.order,
            total: catalog.modules.length,
          })}
          title={module.title}
          className="rounded-card"
        >
          <Text variant="caption" color="onHero">
            {t('placement.moduleDetail', {
              count: lessons.length,
              minutes: lessons.reduce((sum, { estMinutes }) => sum + estMinutes, 0),
            })}
          </Text>
        </CoverBanner>
        <ListCard>
          {scoreModuleRanges(catalog, answers, level).map((score) => (
            <ModuleRangeRow key={score.firstOrder} {...score} />
          ))}
        </ListCard>
        <Text variant="caption" className="text-center">
          {t(level === 1 ? 'placement.laterLessonsOpen' : 'placement.earlierLessonsOpen')}
        </Text>
      </OverflowScrollView>
      <PlacementActions module={module} isBeyondCourse={isBeyondCourse} />
    </>
  );
}
