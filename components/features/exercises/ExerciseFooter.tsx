import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';

interface ExerciseFooterProps {
  isRunning: boolean;
  isPassed: boolean;
  onCheck: () => void;
  onStop: () => void;
}

export function ExerciseFooter({
  isRunning,
  isPassed,
  onCheck,
  onStop,
}: ExerciseFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      {isRunning && <IconButton icon={Square} label={t('run.stop')} onPress={onStop} />}
      <Button
        variant={isPassed ? 'outline' : 'filled'}
        label={t('exercises.check')}
        isBusy={isRunning}
        className="flex-1"
        onPress={onCheck}
      />
    </ScreenFooter>
  );
}
