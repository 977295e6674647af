import Play from 'lucide-react-native/icons/play';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StopButton } from '@/components/python/StopButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { t } from '@/src/i18n/i18n';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

export function RunButton(props: Pick<ButtonProps, 'isBusy' | 'onPress'>): ReactNode {
  return <Button size="small" icon={Play} isIconFilled label={t('run.start')} {...props} />;
}

interface RunActionsProps {
  isRunning: boolean;
  runButton: ReactNode;
  onStop: () => void;
  onTrace: () => void;
}

export function RunActions({ isRunning, runButton, onStop, onTrace }: RunActionsProps): ReactNode {
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-2">
      <View className={isCompact ? 'flex-[1.4]' : 'flex-1'}>
        {isRunning ? (
          <StopButton onPress={onStop} />
        ) : (
          <Button
            variant="outline"
            size="small"
            icon={isLargeText ? undefined : StepForward}
            label={t('playground.stepThrough')}
            onPress={onTrace}
          />
        )}
      </View>
      <View className="flex-1">{runButton}</View>
    </View>
  );
}
