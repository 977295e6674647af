import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import {
  countAnswered,
  countUnanswered,
  QUESTION_COUNT,
  type AttemptProgress,
} from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';

const LAST_INDEX = QUESTION_COUNT - 1;

interface AttemptFooterProps {
  attempt: AttemptProgress;
  onOpenQuestion: (questionIndex: number) => void;
  onSubmit: () => void;
}

/**
 * On the last question, links to the first skipped one. On any other, offers Submit once every
 * question is answered.
 */
function ShortcutRow({ attempt, onOpenQuestion, onSubmit }: AttemptFooterProps): ReactNode {
  const unansweredIndex = attempt.answers.indexOf(null);
  const isComplete = unansweredIndex === -1;
  const hasSkippedQuestion = !isComplete && unansweredIndex < LAST_INDEX;
  const isVisible = attempt.currentIndex === LAST_INDEX ? hasSkippedQuestion : isComplete;
  if (!isVisible) return null;

  const shortcut = isComplete
    ? { label: t('tests.attempt.submit'), onPress: onSubmit }
    : {
        label: t('tests.attempt.goToQuestion', { number: unansweredIndex + 1 }),
        onPress: () => onOpenQuestion(unansweredIndex),
      };
  const answeredCount = countAnswered(attempt);
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="caption" isScaleLimited className="flex-1 pl-1">
        {t('tests.attempt.answeredCount', { answeredCount, total: QUESTION_COUNT })}
      </Text>
      <Button variant="soft" size="small" {...shortcut} />
    </View>
  );
}

export function AttemptFooter(props: AttemptFooterProps): ReactNode {
  const { attempt, onOpenQuestion, onSubmit } = props;
  const { currentIndex } = attempt;
  const unansweredCount = countUnanswered(attempt);
  return (
    <ScreenFooter className="flex-col items-stretch">
      <ShortcutRow {...props} />
      <View className="flex-row items-center gap-3">
        <Button
          variant="outline"
          label={t('common.back')}
          disabled={currentIndex === 0}
          onPress={() => onOpenQuestion(currentIndex - 1)}
        />
        {/* The keys stop a press that began on Next from ending on Submit. */}
        {currentIndex === LAST_INDEX ? (
          <Button
            key="submit"
            label={
              unansweredCount > 0
                ? t('tests.attempt.submitDisabled', { count: unansweredCount })
                : t('tests.attempt.submit')
            }
            disabled={unansweredCount > 0}
            className="flex-1"
            onPress={onSubmit}
          />
        ) : (
          <Button
            key="next"
            label={t('tests.attempt.next')}
            trailingIcon={ArrowRight}
            className="flex-1"
            onPress={() => onOpenQuestion(currentIndex + 1)}
          />
        )}
      </View>
    </ScreenFooter>
  );
}
