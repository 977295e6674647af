import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

export function UnexpectedErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          pose="error"
          title={t('common.unexpectedError.title')}
          message={t('common.unexpectedError.message')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
