import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { UnsavedCodeGuard } from '@/components/editor/UnsavedCodeGuard';
import { useEditorSession } from '@/components/editor/useEditorSession';
import { useResultScroll } from '@/components/editor/useResultScroll';
import { StackHeader } from '@/components/layout/StackHeader';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { ConsoleHost } from '@/components/python/console/ConsoleHost';
import { IconButton } from '@/components/ui/IconButton';
import { getTaskSummary } from '@/src/content/exercises';
import type { Exercise } from '@/src/content/exerciseTypes';
import type { ExerciseMode, ExerciseWork, SavedExerciseState } from '@/src/domain/exercises';
import { t } from '@/src/i18n/i18n';

import { ExerciseAnswer } from './ExerciseAnswer';
import { ExerciseFooter } from './ExerciseFooter';
import { ExerciseTask } from './ExerciseTask';
import { HintsSheet } from './HintsSheet';
import { LineToolbar } from './lines/LineToolbar';
import { useLineOrdering } from './lines/useLineOrdering';
import { CaseList } from './results/CaseList';
import { ExerciseResult } from './results/ExerciseResult';
import { ResultSection } from './results/ResultSection';
import { TargetComparison } from './results/TargetComparison';
import { TaskPanel } from './TaskPanel';
import { TypingActions } from './TypingActions';
import { useExerciseAttempt } from './useExerciseAttempt';

interface ExerciseWorkspaceProps {
  exercise: Exercise;
  savedState: SavedExerciseState;
}

export function ExerciseWorkspace({ exercise, savedState }: ExerciseWorkspaceProps): ReactNode {
  const session = useEditorSession();
  const resultScroll = useResultScroll();
  const [isTaskCollapsed, setIsTaskCollapsed] = useState(false);
  const [isTaskPanelOpen, setIsTaskPanelOpen] = useState(false);
  const [areHintsVisible, setAreHintsVisible] = useState(false);
  const [selectedIndex, selectLine] = useState<number>();
  if (isTaskPanelOpen && !session.isExpanded) setIsTaskPanelOpen(false);

  function revealResult(): void {
    session.stopTyping();
    setIsTaskCollapsed(true);
    selectLine(undefined);
    resultScroll.enableAutoScroll();
  }

  const attempt = useExerciseAttempt(exercise, savedState, revealResult);
  const { value: work, editValue } = attempt;

  function editAnswer(changes: Partial<ExerciseWork>): void {
    setIsTaskPanelOpen(false);
    editValue(changes);
  }

  const ordering = useLineOrdering(exercise, {
    lines: work.orderedLines,
    selectedIndex,
    selectLine,
    onChange: (orderedLines) => {
      resultScroll.disableAutoScroll();
      editAnswer({ orderedLines });
    },
  });

  function fixCode(code: string): void {
    attempt.saveVersion({ kind: 'edit', code: work.code });
    session.callPage('replaceText', code);
    if (attempt.run?.request.cases) attempt.checkWork({ ...work, code });
    else attempt.runWork({ ...work, code });
  }

  function showLine(lineNumber: number): void {
    if (work.mode === 'editor') session.callPage('markErrorLine', lineNumber);
    else selectLine(lineNumber - 1);
    resultScroll.revealCode();
  }

  function changeMode(mode: ExerciseMode): void {
    session.stopTyping();
    resultScroll.disableAutoScroll();
    selectLine(undefined);
    attempt.selectMode(mode);
  }

  function toggleTask(): void {
    resultScroll.disableAutoScroll();
    setIsTaskCollapsed(!isTaskCollapsed);
  }

  function revealHint(): void {
    editValue({ revealedHintCount: work.revealedHintCount + 1 });
  }

  function openHints(): void {
    session.stopTyping();
    if (work.revealedHintCount === 0) revealHint();
    setAreHintsVisible(true);
  }

  return (
    <ConsoleHost title={exercise.title} runConsole={attempt.runConsole}>
      <EditorLayout
        session={session}
        resultScroll={resultScroll}
        header={
          <StackHeader title={exercise.title}>
            <IconButton icon={Lightbulb} label={t('exercises.hints.title')} onPress={openHints} />
          </StackHeader>
        }
        actions={
          <TypingActions
            attempt={attempt}
            isTaskPanelOpen={isTaskPanelOpen}
            onToggleTaskPanel={() => setIsTaskPanelOpen(!isTaskPanelOpen)}
          />
        }
        isEditorCovered={isTaskPanelOpen}
        footer={
          <>
            {selectedIndex !== undefined && selectedIndex < work.orderedLines.length && (
              <LineToolbar ordering={ordering} index={selectedIndex} />
            )}
            <ExerciseFooter exercise={exercise} attempt={attempt} />
          </>
        }
      >
        {!session.isExpanded && (
          <>
            <ExerciseTask exercise={exercise} isCollapsed={isTaskCollapsed} onToggle={toggleTask} />
            <TargetComparison exercise={exercise} attempt={attempt} />
          </>
        )}
        {session.isExpanded && session.canFitSecondPanel && (
          <InlineMarkdown variant="bodySmall" source={getTaskSummary(exercise)} />
        )}
        <ExerciseAnswer
          exercise={exercise}
          attempt={attempt}
          session={session}
          ordering={ordering}
          resultScroll={resultScroll}
          onChangeCode={(code) => editAnswer({ code })}
          onChangeMode={changeMode}
        />
        {!session.isExpanded && !attempt.runConsole.isOpen && (
          <>
            <ResultSection attempt={attempt} resultScroll={resultScroll}>
              <ExerciseResult
                exercise={exercise}
                attempt={attempt}
                onFix={fixCode}
                onShowLine={showLine}
              />
            </ResultSection>
            <CaseList
              cases={exercise.cases}
              latestResults={attempt.latestResult?.caseResults}
              isStale={!attempt.currentResult}
            />
          </>
        )}
        {isTaskPanelOpen && <TaskPanel exercise={exercise} attempt={attempt} />}
      </EditorLayout>
      <UnsavedCodeGuard saveStatus={attempt.saveStatus} onSave={attempt.flushSave} />
      {areHintsVisible && (
        <HintsSheet
          exercise={exercise}
          revealedCount={work.revealedHintCount}
          onReveal={revealHint}
          onDismiss={() => setAreHintsVisible(false)}
        />
      )}
    </ConsoleHost>
  );
}
