import { useState, type ReactNode } from 'react';

import { CONTENT_ICONS } from '@/assets/generated/contentIcons';
import { CoverBanner } from '@/components/course/Cover';
import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { SearchButton } from '@/components/layout/SearchButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { ContentsSheet } from '@/components/lesson/ContentsSheet';
import { LessonBody } from '@/components/lesson/LessonBody';
import { LessonHeader } from '@/components/lesson/LessonHeader';
import { useLessonScroll } from '@/components/lesson/useLessonScroll';
import { useLessonVisit } from '@/components/lesson/useLessonVisit';
import { Text } from '@/components/ui/Text';
import { listLessonActivities } from '@/src/domain/lessonActivities';
import type { LessonAnswers } from '@/src/domain/lessonAnswers';
import { t } from '@/src/i18n/i18n';
import type { GuideParams, RootScreenProps } from '@/src/navigation/routes';
import { useLessonAnswers } from '@/src/queries/lessonAnswers';
import { useCatalog } from '@/src/services/useCatalog';

import { GuideEnding } from './GuideEnding';

function GuidePage({
  guideId,
  blockIndex,
  answers,
}: GuideParams & { answers: LessonAnswers }): ReactNode {
  const catalog = useCatalog();
  const guide = catalog.getGuide(guideId);
  const { blocks, estMinutes } = guide;
  const module = catalog.getModule(guide.afterModuleId);
  const activities = listLessonActivities({
    blocks,
    answers,
    exercises: [],
    solvedExerciseIds: new Set(),
  });
  // A finished guide opens at its top, as a completed lesson does.
  const isLookup = blockIndex !== undefined || activities.every(({ isDone }) => isDone);
  const { initialPosition, handlePositionChange } = useLessonVisit(
    { lessonId: guideId, blockIndex, isLookup },
    blocks.length,
  );
  const scroll = useLessonScroll(initialPosition, handlePositionChange);
  const [isContentsVisible, setIsContentsVisible] = useState(false);

  return (
    <>
      <LessonHeader
        title={t('reference.guide.overline')}
        activities={activities}
        onOpenContents={() => setIsContentsVisible(true)}
      >
        <SearchButton />
      </LessonHeader>
      <LessonBody
        lesson={guide}
        initialPosition={initialPosition}
        markedBlockIndex={blockIndex}
        scroll={scroll}
        cover={
          <CoverBanner
            module={module}
            icon={CONTENT_ICONS[guide.icon]}
            overline={t('reference.guide.bestAfter', { order: module.order })}
            title={guide.title}
            titleRole="heading"
            className="rounded-card"
          >
            <Text variant="caption" color="onHero">
              {t('learn.lesson.coverDetail', { minutes: estMinutes, count: activities.length })}
            </Text>
          </CoverBanner>
        }
      >
        <GuideEnding guide={guide} />
      </LessonBody>
      {isContentsVisible && (
        <ContentsSheet
          label={t('reference.guide.inThisGuide')}
          blocks={blocks}
          onSelectBlock={scroll.scrollToBlock}
          onDismiss={() => setIsContentsVisible(false)}
        />
      )}
    </>
  );
}

export function GuideScreen({ route: { params } }: RootScreenProps<'Guide'>): ReactNode {
  const answersQuery = useLessonAnswers(params.guideId);
  return (
    <Screen>
      {!answersQuery.data && <StackHeader />}
      <QueryBoundary query={answersQuery}>
        {(answers) => <GuidePage key={params.guideId} {...params} answers={answers} />}
      </QueryBoundary>
    </Screen>
  );
}
