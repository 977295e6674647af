import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { usePracticeQueue } from '@/src/queries/practiceCards';

/** Renders nothing until there is a mistake to practise, now or later. */
export function PracticeHomeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { dueQuestions, daysUntilNextDue } = usePracticeQueue();
  const hasDueQuestions = dueQuestions.length > 0;
  if (!hasDueQuestions && daysUntilNextDue === undefined) return null;
  return (
    <ListCard>
      <LinkRow
        leading={<IconTile icon={Repeat} tone={hasDueQuestions ? 'accent' : 'neutral'} />}
        title={t('practice.card.title')}
        detail={
          hasDueQuestions
            ? t('practice.card.due', { count: dueQuestions.length })
            : t('practice.card.nextDue', { count: daysUntilNextDue })
        }
        onPress={() => navigation.navigate('Practice')}
      />
    </ListCard>
  );
}
