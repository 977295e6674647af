import type { ReactNode } from 'react';

import { TaskCard } from '@/components/question/task/TaskCard';
import { useItemAnswer } from '@/components/question/useItemAnswer';
import { useCatalog } from '@/src/services/useCatalog';

export function LessonTask({ taskId }: { taskId: string }): ReactNode {
  const task = useCatalog().getTask(taskId);
  const answerState = useItemAnswer('task', task);
  return <TaskCard task={task} answerState={answerState} />;
}
