import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { ScrollIntoViewContext } from '@/components/question/useScrollIntoView';
import { Text } from '@/components/ui/Text';
import { groupBlocksIntoSections } from '@/src/content/lessonSections';
import type { LessonParams, RootScreenProps } from '@/src/navigation/routes';
import { useLessonAnswers } from '@/src/queries/lessonAnswers';
import { useCatalog } from '@/src/services/useCatalog';

import { CompletionBanner } from './CompletionBanner';
import { ContentsSheet } from './ContentsSheet';
import { ExerciseCard } from './ExerciseCard';
import { LessonFooter } from './LessonFooter';
import { LessonHeader } from './LessonHeader';
import { LessonSectionView } from './LessonSectionView';
import { useLessonScroll } from './useLessonScroll';
import { useLessonVisit } from './useLessonVisit';

/** Enough to fill a screen. */
const INITIAL_SECTION_COUNT = 6;

interface LessonPageProps {
  params: LessonParams;
  onChangeParams: (params: LessonParams) => void;
}

function LessonPage({ params, onChangeParams }: LessonPageProps): ReactNode {
  const { lessonId } = params;
  const lesson = useCatalog().getLesson(lessonId);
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

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <LessonHeader lesson={lesson} onOpenContents={() => setIsContentsVisible(true)} />
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onLayout={handleViewportLayout}
        onScroll={handleScroll}
        onTouchStart={handleTouchStart}
      >
        <View ref={contentRef} className="gap-3" onLayout={handleContentLayout}>
          <Text role="heading" variant="display">
            {lesson.title}
          </Text>
          {renderedSections.map((section) => (
            <LessonSectionView
              key={section.startIndex}
              section={section}
              lessonTitle={lesson.title}
              registerBlock={registerBlock}
            />
          ))}
          {isFullyRendered && <ExerciseCard lessonId={lessonId} />}
          {isFullyRendered && <CompletionBanner lesson={lesson} onOpenLesson={openLesson} />}
        </View>
      </ScreenScrollView>
      <LessonFooter lesson={lesson} onOpenLesson={openLesson} />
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
        {() => (
          <LessonPage
            key={loadedParams.lessonId}
            params={loadedParams}
            onChangeParams={(params) => navigation.replaceParams(params)}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
