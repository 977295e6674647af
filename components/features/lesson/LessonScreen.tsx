import { useState, type ReactNode } from 'react';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ContentsSheet } from '@/components/lesson/ContentsSheet';
import { LessonBody } from '@/components/lesson/LessonBody';
import { LessonHeader } from '@/components/lesson/LessonHeader';
import { useLessonScroll } from '@/components/lesson/useLessonScroll';
import { useLessonVisit } from '@/components/lesson/useLessonVisit';
import { listLessonActivities } from '@/src/domain/lessonActivities';
import type { LessonAnswers } from '@/src/domain/lessonAnswers';
import { t } from '@/src/i18n/i18n';
import type { LessonParams, RootScreenProps, SummaryMode } from '@/src/navigation/routes';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useLessonAnswers } from '@/src/queries/lessonAnswers';
import { useCatalog } from '@/src/services/useCatalog';

import { ExerciseCard } from './ExerciseCard';
import { LessonCover } from './LessonCover';
import { LessonFooter } from './LessonFooter';
import { ModuleLessons } from './ModuleLessons';
import { SummarySheet } from './summary/SummarySheet';
import { useLessonCompletion } from './useLessonCompletion';

interface LessonPageProps {
  params: LessonParams;
  answers: LessonAnswers;
  onChangeParams: (params: LessonParams) => void;
}

function LessonPage({ params, answers, onChangeParams }: LessonPageProps): ReactNode {
  const { lessonId, summaryMode } = params;
  const catalog = useCatalog();
  const solvedExerciseIds = useSolvedExerciseIds();
  const lesson = catalog.getLesson(lessonId);
  const activities = listLessonActivities({
    blocks: lesson.blocks,
    exercises: catalog.getLessonExercises(lessonId),
    answers,
    solvedExerciseIds,
  });
  const { isStudying, initialPosition, handlePositionChange } = useLessonVisit(
    params,
    lesson.blocks.length,
  );
  const scroll = useLessonScroll(initialPosition, handlePositionChange);
  const [isContentsVisible, setIsContentsVisible] = useState(false);

  function openLesson(nextLessonId: string): void {
    if (nextLessonId !== lessonId)
      onChangeParams({ lessonId: nextLessonId, isLookup: !isStudying });
  }

  function setSummaryMode(mode: SummaryMode | undefined): void {
    onChangeParams({ ...params, summaryMode: mode });
  }

  const completion = useLessonCompletion({
    lesson,
    activities,
    onOpenSummary: setSummaryMode,
    onOpenLesson: openLesson,
  });

  return (
    <>
      <LessonHeader
        title={catalog.getModule(lesson.moduleId).title}
        activities={activities}
        onOpenContents={() => setIsContentsVisible(true)}
      />
      <LessonBody
        lesson={lesson}
        initialPosition={initialPosition}
        markedBlockIndex={params.blockIndex}
        scroll={scroll}
        cover={<LessonCover lesson={lesson} activityCount={activities.length} />}
      >
        <ExerciseCard lessonId={lessonId} />
      </LessonBody>
      <LessonFooter lesson={lesson} completion={completion} onOpenLesson={openLesson} />
      {summaryMode && (
        <SummarySheet
          mode={summaryMode}
          lesson={lesson}
          activities={activities}
          completion={completion}
          onSelectBlock={scroll.scrollToBlock}
          onOpenLesson={openLesson}
          onDismiss={() => setSummaryMode(undefined)}
        />
      )}
      {isContentsVisible && (
        <ContentsSheet
          label={t('learn.lesson.inThisLesson')}
          blocks={lesson.blocks}
          onSelectBlock={scroll.scrollToBlock}
          onDismiss={() => setIsContentsVisible(false)}
        >
          <ModuleLessons
            currentLesson={lesson}
            onOpenLesson={(nextLessonId) => {
              setIsContentsVisible(false);
              openLesson(nextLessonId);
            }}
          />
        </ContentsSheet>
      )}
    </>
  );
}

/** Moving between lessons replaces the params, so Back always leaves the lesson screen. */
export function LessonScreen({ route, navigation }: RootScreenProps<'Lesson'>): ReactNode {
  const answersQuery = useLessonAnswers(route.params.lessonId);
  // Answers change the height of their blocks, so a lesson replaces the last once they have loaded.
  const [loadedParams, setLoadedParams] = useState(route.params);
  if (!answersQuery.isPlaceholderData && loadedParams !== route.params) {
    setLoadedParams(route.params);
  }

  function replaceParams(params: LessonParams): void {
    navigation.replaceParams(params);
  }

  return (
    <Screen>
      {!answersQuery.data && <StackHeader />}
      <QueryBoundary query={answersQuery}>
        {(answers) => (
          <LessonPage
            key={loadedParams.lessonId}
            params={loadedParams}
            answers={answers}
            onChangeParams={replaceParams}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
