import Slider from '@react-native-community/slider';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useColors } from '@/src/theme/ThemeContext';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

interface TraceControlsProps {
  stepIndex: number;
  stepCount: number;
  onStepIndexChange: (stepIndex: number) => void;
}

export function TraceControls({
  stepIndex,
  stepCount,
  onStepIndexChange,
}: TraceControlsProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const position = t('trace.controls.position', { stepNumber: stepIndex + 1, stepCount });
  return (
    <ScreenFooter className="flex-col items-stretch gap-0 pt-0.5">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          {/* The values start at 1, because Slider does not pass a `value` of 0 to its native view. */}
          <Slider
            tapToSeek
            accessibilityLabel={t('trace.controls.slider')}
            accessibilityValue={{ text: position }}
            aria-valuemin={1}
            aria-valuemax={stepCount}
            aria-valuenow={stepIndex + 1}
            minimumValue={1}
            maximumValue={stepCount}
            step={1}
            value={stepIndex + 1}
            minimumTrackTintColor={colors.primaryGraphic}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.primaryGraphic}
            style={{ height: 44 }}
            onValueChange={(stepNumber) => onStepIndexChange(Math.round(stepNumber) - 1)}
          />
        </View>
        <View>
          {/* Reserves the width of the longest position, so the slider does not resize in a drag. */}
          <View aria-hidden className="h-0 overflow-hidden pl-2">
            <Text variant="caption" isScaleLimited>
              {t('trace.controls.position', { stepNumber: stepCount, stepCount }).replace(
                /\d/g,
                '0',
              )}
            </Text>
          </View>
          <Text variant="caption" isScaleLimited className="text-right">
            {position}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-3">
        <Button
          isRepeatable
          variant="outline"
          icon={isLargeText ? undefined : StepBack}
          label={t('trace.controls.back')}
          aria-label={t('trace.controls.previousStep')}
          disabled={stepIndex === 0}
          onPress={() => onStepIndexChange(stepIndex - 1)}
        />
        <View className="flex-1">
          <Button
            isRepeatable
            trailingIcon={isLargeText ? undefined : StepForward}
            label={t('trace.controls.nextStep')}
            disabled={stepIndex === stepCount - 1}
            onPress={() => onStepIndexChange(stepIndex + 1)}
          />
        </View>
      </View>
    </ScreenFooter>
  );
}
