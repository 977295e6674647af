import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { AnswerFeedback } from '@/components/question/AnswerFeedback';
import { Callout } from '@/components/ui/Callout';
import { IconTile } from '@/components/ui/IconTile';
import { OutlinedLinkRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Question } from '@/src/content/types';
import { countHoursUntilNextQuestion } from '@/src/domain/daily';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useSettings } from '@/src/queries/settings';
import { useClockValue } from '@/src/services/useClockValue';

import { EXTRA_ROUND_PARAMS } from './extraRound';

interface DailyResultProps {
  question: Question;
  isCorrect: boolean;
  isToday: boolean;
  currentStreak: number;
}

export function DailyResult({
  question,
  isCorrect,
  isToday,
  currentStreak,
}: DailyResultProps): ReactNode {
  const navigation = useRootNavigation();
  const { reminderEnabled } = useSettings();
  const hourCount = useClockValue(countHoursUntilNextQuestion);
  return (
    <>
      <AnswerFeedback
        isCorrect={isCorrect}
        explanation={question.explanation}
        lessonId={question.lessonId}
      />
      <OutlinedLinkRow
        leading={<IconTile icon={Repeat} tone="accent" />}
        title={t('daily.practice.title')}
        detail={t('daily.practice.detail')}
        onPress={() => navigation.navigate('PracticeRound', EXTRA_ROUND_PARAMS)}
      />
      <Callout
        icon={Flame}
        tone="streak"
        title={t('daily.streak.extended', { count: currentStreak })}
        action={
          !reminderEnabled && (
            <TextButton
              icon={Bell}
              color="streak"
              label={t('daily.setReminder')}
              onPress={() => navigation.navigate('Settings')}
            />
          )
        }
      >
        {isToday && (
          <Text variant="bodySmall">{t('daily.nextQuestion', { count: hourCount })}</Text>
        )}
      </Callout>
    </>
  );
}
