import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { Text } from '@/components/ui/Text';
import { groupBlocksIntoSections } from '@/src/content/lessonSections';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useRecordLessonOpened } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { CompletionBanner } from './CompletionBanner';
import { ContentsSheet } from './ContentsSheet';
import { ExerciseCard } from './ExerciseCard';
import { LessonFooter } from './LessonFooter';
import { LessonHeader } from './LessonHeader';
import { LessonSectionView } from './LessonSectionView';
import { useLessonScroll } from './useLessonScroll';

/** Enough to fill a screen. */
const INITIAL_SECTION_COUNT = 6;

interface LessonPageProps {
  lessonId: string;
  blockIndex?: number;
  onOpenLesson: (lessonId: string) => void;
}

function LessonPage({ lessonId, blockIndex, onOpenLesson }: LessonPageProps): ReactNode {
  const lesson = useCatalog().getLesson(lessonId);
  const sections = useMemo(() => groupBlocksIntoSections(lesson.blocks), [lesson]);
  const initialSection = sections.findLast(
    ({ startIndex }) => blockIndex !== undefined && startIndex <= blockIndex,
  );
  const { scrollViewRef, opensAtTop, handleScroll, handleSectionLayout, scrollToSection } =
    useLessonScroll(lessonId, initialSection?.startIndex);
  // A lesson that opens at its top renders the sections below the screen after the first paint.
  const isFullyRendered = useDeferredValue(true, !opensAtTop);
  const renderedSections = isFullyRendered ? sections : sections.slice(0, INITIAL_SECTION_COUNT);
  const [isContentsVisible, setIsContentsVisible] = useState(false);
  const { mutate: recordLessonOpened } = useRecordLessonOpened();

  useFocusEffect(useCallback(() => recordLessonOpened(lessonId), [recordLessonOpened, lessonId]));
  usePythonWarmUp();

  return (
    <Screen>
      <LessonHeader lesson={lesson} onOpenContents={() => setIsContentsVisible(true)} />
      <ScreenScrollView ref={scrollViewRef} scrollEventThrottle={16} onScroll={handleScroll}>
        <Text role="heading" variant="display">
          {lesson.title}
        </Text>
        {renderedSections.map((section) => (
          <View
            key={section.startIndex}
            onLayout={(event) =>
              handleSectionLayout(section.startIndex, event.nativeEvent.layout.y)
            }
          >
            <LessonSectionView section={section} />
          </View>
        ))}
        {isFullyRendered && <ExerciseCard lessonId={lessonId} />}
        {isFullyRendered && <CompletionBanner lesson={lesson} onOpenLesson={onOpenLesson} />}
      </ScreenScrollView>
      <LessonFooter lesson={lesson} onOpenLesson={onOpenLesson} />
      {isContentsVisible && (
        <ContentsSheet
          lesson={lesson}
          onSelectBlock={scrollToSection}
          onOpenLesson={onOpenLesson}
          onDismiss={() => setIsContentsVisible(false)}
        />
      )}
    </Screen>
  );
}

/** Moving between lessons replaces the params, so Back always leaves the lesson screen. */
export function LessonScreen({ route, navigation }: RootScreenProps<'Lesson'>): ReactNode {
  return (
    <LessonPage
      key={route.params.lessonId}
      {...route.params}
      onOpenLesson={(lessonId) => navigation.replaceParams({ lessonId })}
    />
  );
}
