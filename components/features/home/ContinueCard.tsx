import type { ReactNode } from 'react';

import { HeroCard } from '@/components/ui/HeroCard';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

export function ContinueCard(): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const { lastOpenedLesson, remainingLessons, completedLessonIds } = useCourseProgress();
  const lesson = useLearnerLevel().nextLesson;

  if (!lesson) {
    const state = remainingLessons.length === 0 ? 'finished' : 'known';
    return (
      <HeroCard
        pose="success"
        overline={t(`learn.continueCard.${state}Overline`)}
        title={t('learn.continueCard.finishedTitle')}
        detail={t(`learn.continueCard.${state}Detail`, { count: catalog.lessons.length })}
        actionLabel={t('learn.openProjects')}
        onPress={() => navigation.navigate('Tabs', { screen: 'ProjectsTab' })}
      />
    );
  }

  const module = catalog.getModule(lesson.moduleId);
  const lessonProps = {
    title: lesson.title,
    onPress: () => navigation.navigate('Lesson', { lessonId: lesson.id }),
  };

  if (
    !lastOpenedLesson ||
    (lesson !== lastOpenedLesson && !completedLessonIds.has(lastOpenedLesson.id))
  ) {
    return (
      <HeroCard
        {...lessonProps}
        overline={module.title}
        detail={t(`learn.continueCard.${module.order === 1 ? 'startDetail' : 'levelDetail'}`)}
        actionLabel={t('learn.continueCard.start', { order: module.order })}
      />
    );
  }

  if (lesson !== lastOpenedLesson) {
    return (
      <HeroCard
        {...lessonProps}
        pose="success"
        overline={t('learn.continueCard.nextOverline', { order: module.order })}
        detail={t('learn.continueCard.nextDetail', { title: lastOpenedLesson.title })}
        actionLabel={t('learn.continueCard.next')}
      />
    );
  }

  return (
    <HeroCard
      {...lessonProps}
      overline={t('learn.continueCard.continueOverline', { order: module.order })}
      detail={t('learn.continueCard.continueDetail', {
        order: lesson.order,
        total: catalog.getModuleLessons(module.id).length,
        minutes: lesson.estMinutes,
      })}
      actionLabel={t('learn.continueCard.continue')}
    />
  );
}
