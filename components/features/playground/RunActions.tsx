import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

export function RunButton(props: Pick<ButtonProps, 'isBusy' | 'onPress' | 'className'>): ReactNode {
  const { t } = useTranslation();
  return <Button size="small" icon={Play} isIconFilled label={t('run.start')} {...props} />;
}

interface RunActionsProps {
  isRunning: boolean;
  onRun: () => void;
  onStop: () => void;
  onTrace: () => void;
}

export function RunActions({ isRunning, onRun, onStop, onTrace }: RunActionsProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  return (
    <View className="flex-row items-center gap-2">
      <View className={isCompact ? 'flex-[1.4]' : 'flex-1'}>
        {isRunning ? (
          <Button
            variant="danger"
            size="small"
            icon={Square}
            isIconFilled
            label={t('run.stop')}
            onPress={onStop}
          />
        ) : (
          <Button
            variant="outline"
            size="small"
            icon={StepForward}
            label={t('playground.stepThrough')}
            onPress={onTrace}
          />
        )}
      </View>
      <RunButton className="flex-1" isBusy={isRunning} onPress={onRun} />
    </View>
  );
}
