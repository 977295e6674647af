import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { OutlinedLinkRow } from '@/components/ui/ListRow';
import type { Test } from '@/src/content/types';
import { getModuleRange, getTestAction } from '@/src/domain/testStatus';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useTestStatus } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';

interface TestOfferProps {
  test: Test;
  /** Called before the TestAttempt route opens. */
  onOpen?: () => void;
}

/** Opens `test`, for which `isTestReady` must hold. */
export function TestOffer({ test, onOpen }: TestOfferProps): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const status = useTestStatus(test);
  const { isPassed } = status;
  const title = t(`tests.offer.${getTestAction(status)}`, { order: test.order });
  const detail = isPassed
    ? t('tests.passed')
    : t('tests.offer.coverage', getModuleRange(catalog, test));
  return (
    <OutlinedLinkRow
      leading={<IconTile icon={isPassed ? Trophy : ClipboardCheck} tone="warning" />}
      title={title}
      detail={detail}
      onPress={() => {
        onOpen?.();
        navigation.navigate('TestAttempt', { testId: test.id });
      }}
    />
  );
}
