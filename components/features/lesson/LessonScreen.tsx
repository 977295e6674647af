import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { ScrollIntoViewContext } from '@/components/question/useScrollIntoView';
import { groupBlocksIntoSections } from '@/src/content/lessonSections';
import { listLessonActivities } from '@/src/domain/lessonActivities';
import type { LessonAnswers } from '@/src/domain/lessonAnswers';
import type { LessonParams, RootScreenProps, SummaryMode } from '@/src/navigation/routes';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';
import { useLessonAnswers } from '@/src/queries/lessonAnswers';
import { useCatalog } from '@/src/services/useCatalog';

import { ContentsSheet } from './ContentsSheet';
import { ExerciseCard } from './ExerciseCard';
import { LessonCover } from './LessonCover';
import { LessonFooter } from './LessonFooter';
import { LessonHeader } from './LessonHeader';
import { LessonSectionView } from './LessonSectionView';
import { SummarySheet } from './summary/SummarySheet';
import { useLessonCompletion } from './useLessonCompletion';
import { useLessonScroll } from './useLessonScroll';
import { useLessonVisit } from './useLessonVisit';

/** The number of sections in the first render, which must fill the viewport. */
const INITIAL_SECTION_COUNT = 6;

interface LessonPageProps {
  params: LessonParams;
  answers: LessonAnswers;
  onChangeParams: (params: LessonParams) => void;
}

function LessonPage({ params, answers, onChangeParams }: LessonPageProps): ReactNode {
  const { lessonId, summaryMode } = params;
  const catalog = useCatalog();
  const lesson = catalog.getLesson(lessonId);
  const activities = listLessonActivities({
    blocks: lesson.blocks,
    exercises: catalog.getLessonExercises(lessonId),
    answers,
    solvedExerciseIds: useSolvedExerciseIds(),
  });
  const sections = useMemo(() => groupBlocksIntoSections(lesson.blocks), [lesson]);
  const { isStudying, initialPosition, handlePositionChange } = useLessonVisit(params);
  const {
    scrollViewRef,
    contentRef,
    registerBlock,
    handleViewportLayout,
    handleContentLayout,
    handleScroll,
    handleTouchStart,
    scrollToBlock,
    scrollIntoView,
  } = useLessonScroll(initialPosition, handlePositionChange);
  const opensAtTop = initialPosition.blockIndex === 0 && initialPosition.scrollOffset === 0;
  // A lesson that opens at its top renders the sections below the screen after the first paint.
  const isFullyRendered = useDeferredValue(true, !opensAtTop);
  const renderedSections = isFullyRendered ? sections : sections.slice(0, INITIAL_SECTION_COUNT);
  const [isContentsVisible, setIsContentsVisible] = useState(false);
  usePythonWarmUp();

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
    <ScrollIntoViewContext value={scrollIntoView}>
      <LessonHeader
        lesson={lesson}
        activities={activities}
        onOpenContents={() => setIsContentsVisible(true)}
      />
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onLayout={handleViewportLayout}
        onScroll={handleScroll}
        onTouchStart={handleTouchStart}
      >
        <View ref={contentRef} className="gap-3" onLayout={handleContentLayout}>
          <LessonCover lesson={lesson} activityCount={activities.length} />
          {renderedSections.map((section) => (
            <LessonSectionView
              key={section.startIndex}
              section={section}
              lessonTitle={lesson.title}
              registerBlock={registerBlock}
            />
          ))}
          {isFullyRendered && <ExerciseCard lessonId={lessonId} />}
        </View>
      </ScreenScrollView>
      <LessonFooter lesson={lesson} completion={completion} onOpenLesson={openLesson} />
      {summaryMode && (
        <SummarySheet
          mode={summaryMode}
          lesson={lesson}
          activities={activities}
          completion={completion}
          onSelectBlock={scrollToBlock}
          onOpenLesson={openLesson}
          onDismiss={() => setSummaryMode(undefined)}
        />
      )}
      {isContentsVisible && (
        <ContentsSheet
          lesson={lesson}
          onSelectBlock={scrollToBlock}
          onOpenLesson={openLesson}
          onDismiss={() => setIsContentsVisible(false)}
        />
      )}
    </ScrollIntoViewContext>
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

  return (
    <Screen>
      {!answersQuery.data && <StackHeader />}
      <QueryBoundary query={answersQuery}>
        {(answers) => (
          <LessonPage
            key={loadedParams.lessonId}
            params={loadedParams}
            answers={answers}
            onChangeParams={(params) => navigation.replaceParams(params)}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
