import Keyboard from 'lucide-react-native/icons/keyboard';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';

import { CodeActionBar } from '@/components/code/CodeActionBar';
import { CopyButton } from '@/components/code/CopyButton';
import { CodeEditor } from '@/components/editor/CodeEditor';
import type { EditorSession } from '@/components/editor/useEditorSession';
import type { ResultScroll } from '@/components/editor/useResultScroll';
import { VersionsButton } from '@/components/editor/VersionsButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isChallenge } from '@/src/content/exercises';
import type { Exercise } from '@/src/content/exerciseTypes';
import { getSubmittedCode, type ExerciseMode } from '@/src/domain/exercises';
import { t } from '@/src/i18n/i18n';

import { LineOrdering } from './lines/LineOrdering';
import type { LineOrderingState } from './lines/useLineOrdering';
import { StartOverButton } from './StartOverButton';
import type { ExerciseAttempt } from './useExerciseAttempt';

/** Leaves room for the pictures above the editor and the result below it. */
const DRAWING_EDITOR_HEIGHT_RATIO = 0.22;

interface ExerciseAnswerProps {
  exercise: Exercise;
  attempt: ExerciseAttempt;
  session: EditorSession;
  ordering: LineOrderingState;
  resultScroll: ResultScroll;
  onChangeCode: (code: string) => void;
  onChangeMode: (mode: ExerciseMode) => void;
}

/** The editor or the arranged lines, under the switch between them. A challenge is only typed. */
export function ExerciseAnswer({
  exercise,
  attempt,
  session,
  ordering,
  resultScroll,
  onChangeCode,
  onChangeMode,
}: ExerciseAnswerProps): ReactNode {
  const { key, value: work, errorLineNumber, replaceCode, flushSave, startOver } = attempt;
  const { codeRef } = resultScroll;
  const actionBar = (
    <CodeActionBar>
      <StartOverButton exercise={exercise} work={work} onStartOver={startOver} />
      {work.mode === 'editor' && (
        <VersionsButton
          openDocument={{ key, value: work, replaceCode, flushSave }}
          onOpen={session.stopTyping}
        />
      )}
      <CopyButton code={getSubmittedCode(work)} />
    </CodeActionBar>
  );

  return (
    <>
      {!session.isExpanded && !isChallenge(exercise) && (
        <SegmentedControl
          label={t('exercises.modes.label')}
          segments={[
            { value: 'lineOrdering', label: t('exercises.modes.lineOrdering'), icon: Rows3 },
            { value: 'editor', label: t('exercises.modes.editor'), icon: Keyboard },
          ]}
          value={work.mode}
          onChange={onChangeMode}
        />
      )}
      {work.mode === 'editor' || isChallenge(exercise) ? (
        <CodeEditor
          ref={codeRef}
          session={session}
          code={work.code}
          revision={attempt.revision}
          errorLineNumber={errorLineNumber}
          maxHeightRatio={exercise.kind === 'drawing' ? DRAWING_EDITOR_HEIGHT_RATIO : undefined}
          onChangeCode={onChangeCode}
        >
          {actionBar}
        </CodeEditor>
      ) : (
        <LineOrdering
          exercise={exercise}
          ordering={ordering}
          resultScroll={resultScroll}
          errorLineNumber={errorLineNumber}
        >
          {actionBar}
        </LineOrdering>
      )}
    </>
  );
}
