import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { AttemptScore } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import type { AttemptHistory } from '@/src/queries/testAttempts';
import { useToday } from '@/src/services/useToday';

import { AttemptRow } from './AttemptRow';
import { DeleteAttemptDialog } from './DeleteAttemptDialog';
import { ScoreChartCard } from './ScoreChartCard';

interface AttemptListProps {
  history: AttemptHistory;
  onEndReached: () => void;
}

export function AttemptList({ history, onEndReached }: AttemptListProps): ReactNode {
  const today = useToday();
  const [attemptToDelete, setAttemptToDelete] = useState<AttemptScore | null>(null);
  return (
    <>
      <ScreenList
        data={history.attempts}
        initialNumToRender={6}
        ItemSeparatorComponent={undefined}
        ListHeaderComponent={
          <View className="gap-3">
            <ScoreChartCard history={history} />
            <SectionLabel label={t('tests.history.attempts')} />
          </View>
        }
        renderItem={({ item, index }) => (
          <AttemptRow
            attempt={item}
            today={today}
            isFirst={index === 0}
            isLast={index === history.attempts.length - 1}
            onDelete={setAttemptToDelete}
          />
        )}
        onEndReachedThreshold={1}
        onEndReached={onEndReached}
      />
      {attemptToDelete && (
        <DeleteAttemptDialog attempt={attemptToDelete} onDismiss={() => setAttemptToDelete(null)} />
      )}
    </>
  );
}
