import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { HeaderBar } from '@/components/layout/HeaderBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { countAnswered, QUESTION_COUNT, type AttemptProgress } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

import { formatFraction } from '../formatters';

interface AttemptHeaderProps {
  attempt: AttemptProgress;
  onOpenGrid: () => void;
}

export function AttemptHeader({ attempt, onOpenGrid }: AttemptHeaderProps): ReactNode {
  const navigation = useRootNavigation();
  const answeredCount = countAnswered(attempt);
  const number = attempt.currentIndex + 1;
  return (
    <HeaderBar>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      <ProgressBar
        value={answeredCount}
        maxValue={QUESTION_COUNT}
        label={t('tests.attempt.answeredCount', { answeredCount, total: QUESTION_COUNT })}
        className="h-3 flex-1"
      />
      <Button
        variant="outline"
        size="small"
        icon={LayoutGrid}
        label={formatFraction(number)}
        aria-label={t('tests.attempt.openGrid', { number, total: QUESTION_COUNT })}
        onPress={onOpenGrid}
      />
    </HeaderBar>
  );
}
