import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LessonLink } from '@/components/course/LessonLink';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useScrollContainer } from '@/components/layout/useScrollContainer';
import { ScrollIntoViewContext } from '@/components/layout/useScrollIntoView';
import { TaskCard } from '@/components/question/task/TaskCard';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { Task } from '@/src/content/taskTypes';
import { shuffleTaskChoices } from '@/src/domain/practiceItems';
import { useKeyboardHeight } from '@/src/services/useKeyboardHeight';

import { TopicLabel } from './TopicLabel';
import { usePracticeAnswer, type PracticeItemProps } from './usePracticeAnswer';

export function PracticeTask({
  seed,
  ...props
}: PracticeItemProps<Task> & { seed: string }): ReactNode {
  const task = shuffleTaskChoices(props.item, seed);
  const answerState = usePracticeAnswer(props);
  const keyboardHeight = useKeyboardHeight();
  const { scrollViewRef, contentRef, handleViewportLayout, handleScroll, scrollIntoView } =
    useScrollContainer();
  useAnnouncement(stripInlineMarkdown(task.goal));
  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onLayout={handleViewportLayout}
        onScroll={handleScroll}
      >
        {/* The padding lets a prediction's field scroll above the keyboard. */}
        <View ref={contentRef} className="gap-3" style={{ paddingBottom: keyboardHeight }}>
          <TopicLabel lessonId={task.lessonId} />
          <TaskCard task={task} answerState={answerState} />
          {answerState.isDone && <LessonLink lessonId={task.lessonId} />}
        </View>
      </ScreenScrollView>
    </ScrollIntoViewContext>
  );
}
