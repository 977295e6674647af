import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { LessonLink } from '@/components/course/LessonLink';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { QuestionCard } from '@/components/question/QuestionCard';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import {
  getAttemptOptionOrder,
  type AttemptResult,
  type GradedAnswer,
} from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';

type ReviewCardProps = GradedAnswer & Pick<AttemptResult, 'attempt'>;

export const ReviewCard = memo(function ReviewCard({
  attempt,
  index,
  question,
  chosenIndex,
  isCorrect,
}: ReviewCardProps): ReactNode {
  return (
    <Card className="gap-3 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline">{t('tests.result.question', { number: index + 1 })}</Text>
        {isCorrect ? (
          <Badge icon={Check} tone="primary" label={t('tests.result.correct')} />
        ) : (
          <Badge icon={X} tone="danger" label={t('tests.result.incorrect')} />
        )}
      </View>
      <QuestionCard
        isRevealed
        isCondensed
        question={question}
        optionOrder={getAttemptOptionOrder(attempt, question)}
        chosenIndex={chosenIndex}
        stemVariant="label"
      />
      <View>
        <InlineMarkdown source={question.explanation} variant="bodySmall" />
        <LessonLink lessonId={question.lessonId} />
      </View>
    </Card>
  );
});
