import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import type { Exercise } from '@/src/content/exerciseTypes';
import { getInitialCode, type ExerciseWork } from '@/src/domain/exercises';
import { t } from '@/src/i18n/i18n';

interface StartOverButtonProps {
  exercise: Exercise;
  work: ExerciseWork;
  onStartOver: () => void;
}

export function StartOverButton({ exercise, work, onStartOver }: StartOverButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mode, code, orderedLines, revealedHintCount } = work;
  const isEdited = mode === 'editor' ? code !== getInitialCode(exercise) : orderedLines.length > 0;

  function closeDialog(): void {
    setIsConfirming(false);
  }

  function confirmStartOver(): void {
    onStartOver();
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
