import Keyboard from 'lucide-react-native/icons/keyboard';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { UnsavedCodeGuard } from '@/components/editor/UnsavedCodeGuard';
import { useCodeValidation } from '@/components/editor/useCodeValidation';
import { useEditorSession } from '@/components/editor/useEditorSession';
import { useResultScroll } from '@/components/editor/useResultScroll';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isChallenge } from '@/src/content/exercises';
import type { Exercise } from '@/src/content/exerciseTypes';
import {
  getSubmittedCode,
  type ExerciseMode,
  type ExerciseWork,
  type SavedExerciseState,
} from '@/src/domain/exercises';
import { useSolvedExerciseIds } from '@/src/queries/exerciseProgress';

import { CaseList } from './CaseList';
import { ExerciseEditor } from './ExerciseEditor';
import { ExerciseFooter } from './ExerciseFooter';
import { ExerciseTask } from './ExerciseTask';
import { GradingFeedback } from './GradingFeedback';
import { HintsSheet } from './HintsSheet';
import { LineOrdering } from './LineOrdering';
import { useExerciseAttempt } from './useExerciseAttempt';

interface ExerciseWorkspaceProps {
  exercise: Exercise;
  savedState: SavedExerciseState;
}

export function ExerciseWorkspace({ exercise, savedState }: ExerciseWorkspaceProps): ReactNode {
  const { t } = useTranslation();
  const session = useEditorSession();
  const resultScroll = useResultScroll();
  const validateCode = useCodeValidation();
  const isSolved = useSolvedExerciseIds().includes(exercise.id);
  const attempt = useExerciseAttempt(exercise, savedState);
  const { value: work, run, isRunning, editValue: updateWork } = attempt;
  const [areHintsVisible, setAreHintsVisible] = useState(false);

  function submitWork(submittedWork: ExerciseWork): void {
    if (!validateCode(getSubmittedCode(submittedWork))) return;
    session.stopTyping();
    resultScroll.enableAutoScroll();
    void attempt.gradeWork(submittedWork);
  }

  function fixCode(code: string): void {
    attempt.keepVersion({ kind: 'edit', code: work.code });
    session.callPage('replaceText', code);
    submitWork({ ...work, code });
  }

  function selectMode(mode: ExerciseMode): void {
    session.stopTyping();
    resultScroll.disableAutoScroll();
    attempt.selectMode(mode);
  }

  function openHints(): void {
    session.stopTyping();
    if (work.revealedHintCount === 0) updateWork({ revealedHintCount: 1 });
    setAreHintsVisible(true);
  }

  return (
    <>
      <EditorLayout
        session={session}
        resultScroll={resultScroll}
        title={exercise.title}
        header={
          <StackHeader title={t('exercises.title')}>
            <IconButton icon={Lightbulb} label={t('exercises.hints.title')} onPress={openHints} />
          </StackHeader>
        }
        actions={
          <Button
            size="small"
            label={t('exercises.checkShort')}
            aria-label={t('exercises.check')}
            isBusy={isRunning}
            onPress={() => submitWork(work)}
          />
        }
        footer={
          <ExerciseFooter
            lessonId={exercise.lessonId}
            isSolved={isSolved}
            isRunning={isRunning}
            isPassed={attempt.isPassed}
            onCheck={() => submitWork(work)}
            onStop={attempt.stopRun}
          />
        }
      >
        {session.canFitSecondPanel && (
          <ExerciseTask exercise={exercise} isSolved={isSolved} isCompact={session.isExpanded} />
        )}
        {!session.isExpanded && !isChallenge(exercise) && (
          <SegmentedControl
            label={t('exercises.modes.label')}
            segments={[
              { value: 'lineOrdering', label: t('exercises.modes.lineOrdering'), icon: Rows3 },
              { value: 'editor', label: t('exercises.modes.editor'), icon: Keyboard },
            ]}
            value={work.mode}
            onChange={selectMode}
          />
        )}
        {work.mode === 'editor' || isChallenge(exercise) ? (
          <ExerciseEditor exercise={exercise} attempt={attempt} session={session} />
        ) : (
          <LineOrdering
            exercise={exercise}
            orderedLines={work.orderedLines}
            errorLineNumber={attempt.errorLineNumber}
            onInteract={resultScroll.disableAutoScroll}
            onChange={(orderedLines) => updateWork({ orderedLines })}
          />
        )}
        {!session.isExpanded && (
          <View className="gap-3" onLayout={resultScroll.handleResultLayout}>
            {run && (
              <GradingFeedback
                run={run}
                work={work}
                onFix={fixCode}
                onRetry={() => submitWork(work)}
              />
            )}
            <CaseList cases={exercise.cases} caseResults={run?.result?.caseResults} />
          </View>
        )}
      </EditorLayout>
      <UnsavedCodeGuard saveStatus={attempt.saveStatus} onSave={attempt.flushSave} />
      {areHintsVisible && (
        <HintsSheet
          exercise={exercise}
          revealedCount={work.revealedHintCount}
          onReveal={() => updateWork({ revealedHintCount: work.revealedHintCount + 1 })}
          onDismiss={() => setAreHintsVisible(false)}
        />
      )}
    </>
  );
}
