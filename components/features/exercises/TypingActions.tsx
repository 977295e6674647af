import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/src/i18n/i18n';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import type { ExerciseAttempt } from './useExerciseAttempt';

interface TypingActionsProps {
  attempt: ExerciseAttempt;
  isTaskPanelOpen: boolean;
  onToggleTaskPanel: () => void;
}

/** Fills the header while the keyboard is open. */
export function TypingActions({
  attempt,
  isTaskPanelOpen,
  onToggleTaskPanel,
}: TypingActionsProps): ReactNode {
  const isCompact = useIsCompactWidth();
  const toggleIcon = isTaskPanelOpen ? CodeXml : ClipboardList;
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Button
        variant="outline"
        size="small"
        icon={isCompact ? undefined : toggleIcon}
        label={t(isTaskPanelOpen ? 'exercises.showCode' : 'exercises.showTask')}
        className="flex-1"
        onPress={onToggleTaskPanel}
      />
      <IconButton
        icon={Play}
        label={t('run.start')}
        onPress={() => attempt.runWork(attempt.value)}
      />
      <Button
        size="small"
        label={t('exercises.checkShort')}
        aria-label={t('exercises.check')}
        isBusy={attempt.isGrading}
        onPress={() => attempt.checkWork(attempt.value)}
      />
    </View>
  );
}
