import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';

import { ScreenScrollView } from './ScreenScrollView';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Fills a screen under its header with the loading state, the error state or `children`. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  // After a failed refetch the query keeps its data, and retries by itself.
  if (query.data !== undefined) return children(query.data);
  if (query.isError) {
    return (
      <ScreenScrollView>
        <EmptyState
          pose="error"
          title={t('common.loadFailed.title')}
          message={t('common.loadFailed.message')}
        >
          <Button label={t('common.tryAgain')} onPress={() => void query.refetch()} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <View className="flex-1 items-center justify-center">
      <Spinner size="large" />
    </View>
  );
}
