import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeActionBar } from '@/components/code/CodeActionBar';
import { CopyButton } from '@/components/code/CopyButton';
import { CodeEditor } from '@/components/editor/CodeEditor';
import type { EditorSession } from '@/components/editor/useEditorSession';
import { VersionsButton } from '@/components/editor/VersionsButton';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import type { Exercise } from '@/src/content/exerciseTypes';
import { getInitialCode } from '@/src/domain/exercises';

import type { ExerciseAttempt } from './useExerciseAttempt';

interface ExerciseEditorProps {
  exercise: Exercise;
  attempt: ExerciseAttempt;
  session: EditorSession;
}

export function ExerciseEditor({ exercise, attempt, session }: ExerciseEditorProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { code } = attempt.value;
  const initialCode = getInitialCode(exercise);

  function resetCode(): void {
    attempt.replaceCode(initialCode);
    setIsConfirming(false);
  }

  return (
    <>
      <CodeEditor
        session={session}
        code={code}
        revision={attempt.revision}
        errorLineNumber={attempt.errorLineNumber}
        onChangeCode={(nextCode) => attempt.editValue({ code: nextCode })}
      >
        <CodeActionBar>
          <TextButton
            icon={RotateCcw}
            color="textMuted"
            label={t('exercises.startOver.action')}
            disabled={code === initialCode}
            onPress={() => setIsConfirming(true)}
          />
          <VersionsButton openDocument={attempt} onOpen={session.stopTyping} />
          <CopyButton code={code} />
        </CodeActionBar>
      </CodeEditor>
      {isConfirming && (
        <Dialog
          title={t('exercises.startOver.title')}
          message={t('exercises.startOver.message')}
          onDismiss={() => setIsConfirming(false)}
        >
          <Button variant="danger" label={t('exercises.startOver.confirm')} onPress={resetCode} />
          <Button
            variant="ghost"
            label={t('common.cancel')}
            onPress={() => setIsConfirming(false)}
          />
        </Dialog>
      )}
    </>
  );
}
