import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useReviewQueue } from '@/src/queries/practice';

export function PracticeHomeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { dueCount } = useReviewQueue();
  return (
    <ListCard>
      <LinkRow
        leading={<IconTile icon={Repeat} tone="accent" />}
        title={t('practice.title')}
        detail={dueCount > 0 ? t('practice.dueCount', { count: dueCount }) : t('practice.anyTopic')}
        onPress={() => navigation.navigate('Practice')}
      />
    </ListCard>
  );
}
