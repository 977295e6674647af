import type { ReactNode } from 'react';

import { CodeBlock } from '@/components/code/CodeBlock';
import { CodeOutput } from '@/components/code/CodeOutput';
import { ProgramActions } from '@/components/code/ProgramActions';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { QuestionCard } from '@/components/question/QuestionCard';
import { TaskInput } from '@/components/question/task/TaskInput';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import type { Task } from '@/src/content/taskTypes';
import { isTask } from '@/src/domain/practiceItems';
import type { ItemResult } from '@/src/domain/practiceRound';
import { getOptionOrder } from '@/src/domain/shuffle';
import { t } from '@/src/i18n/i18n';

function TaskSolution({ task }: { task: Task }): ReactNode {
  return (
    <>
      <InlineMarkdown source={task.goal} role="heading" variant="heading" />
      <SectionLabel label={t('tasks.feedback.solution')} />
      <CodeBlock code={task.solutionCode}>
        <TaskInput task={task} />
        <CodeOutput label={t('tasks.output.final')} text={task.expectedOutput} />
        <ProgramActions code={task.solutionCode} stdin={task.stdin} />
      </CodeBlock>
    </>
  );
}

interface ExplanationSheetProps {
  result: ItemResult;
  seed: string;
  onDismiss: () => void;
}

export function ExplanationSheet({ result, seed, onDismiss }: ExplanationSheetProps): ReactNode {
  const { item, response, isCorrect } = result;
  return (
    <Sheet title={t('practice.summary.explanation')} onDismiss={onDismiss}>
      <SheetScrollView>
        {isTask(item) ? (
          <TaskSolution task={item} />
        ) : (
          <QuestionCard
            question={item}
            optionOrder={getOptionOrder(item, seed)}
            chosenIndex={typeof response === 'number' ? response : null}
            isRevealed
            isCondensed
          />
        )}
        <AnswerFeedback
          isCorrect={isCorrect}
          isAnswered={response !== null}
          explanation={item.explanation}
          lessonId={item.lessonId}
          questionId={item.id}
        />
      </SheetScrollView>
    </Sheet>
  );
}
