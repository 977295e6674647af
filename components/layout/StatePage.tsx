import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { t } from '@/src/i18n/i18n';

import { ScreenScrollView } from './ScreenScrollView';

/** An `EmptyState` that fills a screen under its header. */
export function StatePage(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState {...props} />
    </ScreenScrollView>
  );
}

interface ErrorPageProps {
  textKey: 'common.loadFailed' | 'common.unexpectedError' | 'tests.openFailed';
  onRetry: () => void;
}

export function ErrorPage({ textKey, onRetry }: ErrorPageProps): ReactNode {
  return (
    <StatePage pose="error" title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </StatePage>
  );
}

export function LoadingPage(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center">
      <Spinner size="large" />
    </View>
  );
}
