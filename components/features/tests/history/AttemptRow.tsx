import Trash2 from 'lucide-react-native/icons/trash-2';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListCardSegment } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { isPassingScore, QUESTION_COUNT, type AttemptScore } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';
import { TONES } from '@/src/theme/tones';
import { formatRelativeDateTime } from '@/src/time/formatRelativeDate';
import type { LocalDate } from '@/src/time/localDate';

import { formatFraction } from '../formatters';

function ScoreTile({ score }: { score: number }): ReactNode {
  const isPassed = isPassingScore(score);
  const tone = isPassed ? 'primary' : 'neutral';
  const color = TONES[tone].foreground;
  return (
    <TintedView
      tone={tone}
      className="min-h-11 min-w-[60px] items-center justify-center rounded-tile px-1.5 py-1"
    >
      {isPassed && <Icon icon={Trophy} color={color} size={12} strokeWidth={2.4} />}
      <Text variant="labelSmall" color={color} isScaleLimited>
        {formatFraction(score)}
      </Text>
    </TintedView>
  );
}

interface AttemptRowProps {
  attempt: AttemptScore;
  today: LocalDate;
  isFirst: boolean;
  isLast: boolean;
  onDelete: (attempt: AttemptScore) => void;
}

export const AttemptRow = memo(function AttemptRow({
  attempt,
  today,
  isFirst,
  isLast,
  onDelete,
}: AttemptRowProps): ReactNode {
  const navigation = useRootNavigation();
  const { score } = attempt;
  const { title } = useCatalog().getTest(attempt.testId);
  const date = formatRelativeDateTime(attempt.submittedAt, today);
  const label = t('tests.history.attemptLabel', { title, score, total: QUESTION_COUNT, date });
  return (
    <ListCardSegment isFirst={isFirst} isLast={isLast}>
      {/* The negative margin extends the touch target over the segment's padding. */}
      <View className="-my-3 flex-row items-center">
        <PressableScale
          aria-label={isPassingScore(score) ? `${label}, ${t('tests.passed')}` : label}
          className="flex-1 py-3"
          pressedScale={0.98}
          onPress={() => navigation.navigate('TestResult', { attemptId: attempt.id })}
        >
          <ListRow leading={<ScoreTile score={score} />} title={title} detail={date} />
        </PressableScale>
        <IconButton
          variant="plain"
          icon={Trash2}
          label={t('tests.history.deleteLabel', { attempt: label })}
          className="-mr-2.5"
          onPress={() => onDelete(attempt)}
        />
      </View>
    </ListCardSegment>
  );
});
