import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import type { Exercise } from '@/src/content/exerciseTypes';
import { getInitialCode } from '@/src/domain/exercises';

import type { ExerciseAttempt } from './useExerciseAttempt';

interface StartOverButtonProps {
  exercise: Exercise;
  attempt: ExerciseAttempt;
}

export function StartOverButton({ exercise, attempt }: StartOverButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mode, code, orderedLines, revealedHintCount } = attempt.value;
  const isEdited = mode === 'editor' ? code !== getInitialCode(exercise) : orderedLines.length > 0;

  function closeDialog(): void {
    setIsConfirming(false);
  }

  function confirmStartOver(): void {
    attempt.startOver();
    closeDialog();
  }

  return (
    <>
      <TextButton
        icon={RotateCcw}
        color="textMuted"
        label={t('exercises.startOver.action')}
        disabled={!isEdited && revealedHintCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('exercises.startOver.title')}
          message={t(`exercises.startOver.${mode}.message`)}
          onDismiss={closeDialog}
        >
          <Button
            variant="danger"
            label={t(`exercises.startOver.${mode}.confirm`)}
            onPress={confirmStartOver}
          />
          <Button variant="ghost" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
