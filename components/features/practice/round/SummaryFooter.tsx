import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

/** An undefined callback omits its button. The first button that remains is the filled one. */
interface SummaryFooterProps {
  onRetry: (() => void) | undefined;
  onStartRound: (() => void) | undefined;
}

export function SummaryFooter({ onRetry, onStartRound }: SummaryFooterProps): ReactNode {
  const navigation = useRootNavigation();
  const size = onRetry ? 'small' : 'regular';
  return (
    <ScreenFooter className="flex-col items-stretch gap-2">
      {onRetry && <Button icon={RotateCcw} label={t('practice.summary.retry')} onPress={onRetry} />}
      <View className="flex-row gap-2">
        <Button
          className="grow"
          size={size}
          variant={(onRetry ?? onStartRound) ? 'outline' : 'filled'}
          label={t('practice.summary.done')}
          onPress={() => navigation.goBack()}
        />
        {onStartRound && (
          <Button
            className="grow"
            size={size}
            variant={onRetry ? 'outline' : 'filled'}
            label={t('practice.summary.nextRound')}
            onPress={onStartRound}
          />
        )}
      </View>
    </ScreenFooter>
  );
}
