import type { ReactNode } from 'react';

import { CoverBanner } from '@/components/course/Cover';
import { HeroCard } from '@/components/ui/HeroCard';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { Challenge } from '@/src/content/exerciseTypes';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCatalog } from '@/src/services/useCatalog';

interface NextStepCardProps {
  challenge: Challenge | undefined;
  solvedCount: number;
}

/** Opens `challenge`. Without one it opens the next lesson, or Projects once all are solved. */
export function NextStepCard({ challenge, solvedCount }: NextStepCardProps): ReactNode {
  const navigation = useRootNavigation();
  const { challenges, getModule } = useCatalog();
  const { nextLesson } = useLearnerLevel();

  if (challenge) {
    const { id, title, moduleId, estMinutes } = challenge;
    const module = getModule(moduleId);
    const overline = t('challenges.next.overline');
    const detail = t('challenges.next.detail', { title: module.title, minutes: estMinutes });
    return (
      <PressableScale
        aria-label={`${overline}: ${title}, ${detail}`}
        pressedScale={0.98}
        onPress={() => navigation.navigate('Exercise', { exerciseId: id })}
      >
        <CoverBanner module={module} overline={overline} title={title} className="rounded-card">
          <Text variant="caption" color="onHero">
            {detail}
          </Text>
        </CoverBanner>
      </PressableScale>
    );
  }

  if (!nextLesson || solvedCount === challenges.length) {
    return (
      <HeroCard
        pose="success"
        overline={t('challenges.allSolved.overline', { total: solvedCount })}
        title={t('challenges.allSolved.title')}
        detail={t('challenges.allSolved.detail')}
        actionLabel={t('learn.openProjects')}
        onPress={() => navigation.popTo('Tabs', { screen: 'ProjectsTab' })}
      />
    );
  }

  const state = solvedCount === 0 ? 'noLessons' : 'caughtUp';
  return (
    <HeroCard
      overline={t(`challenges.${state}.overline`)}
      title={t(`challenges.${state}.title`)}
      detail={t(`challenges.${state}.detail`)}
      actionLabel={t('challenges.openLesson')}
      onPress={() => navigation.navigate('Lesson', { lessonId: nextLesson.id })}
    />
  );
}
