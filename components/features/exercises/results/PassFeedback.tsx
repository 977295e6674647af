import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Exercise } from '@/src/content/exerciseTypes';
import type { ExerciseMode } from '@/src/domain/exercises';
import { findExtraLineIndex } from '@/src/domain/lineOrdering';
import { t } from '@/src/i18n/i18n';

import { ComparisonSheet } from './ComparisonSheet';
import type { GradingResult } from '../useGrading';

interface PassFeedbackProps {
  exercise: Exercise;
  result: GradingResult;
  mode: ExerciseMode;
}

export function PassFeedback({ exercise, result, mode }: PassFeedbackProps): ReactNode {
  const [isComparing, setIsComparing] = useState(false);
  const title = t('exercises.result.passed');
  const extraLineIndex =
    mode === 'lineOrdering'
      ? findExtraLineIndex(exercise, result.request.code.split('\n'))
      : undefined;
  const detail =
    extraLineIndex === undefined
      ? t(`exercises.result.${mode}`)
      : t('exercises.result.extraLine', { lineNumber: extraLineIndex + 1 });
  useAnnouncement(`${title}. ${detail}`);

  return (
    <>
      <Callout title={title} icon={PartyPopper} tone="primary">
        <Text variant="bodySmall">{detail}</Text>
        <Button
          variant="outline"
          size="small"
          icon={GitCompareArrows}
          label={t('exercises.comparison.title')}
          onPress={() => setIsComparing(true)}
        />
      </Callout>
      {isComparing && (
        <ComparisonSheet
          exercise={exercise}
          code={result.request.code}
          onDismiss={() => setIsComparing(false)}
        />
      )}
    </>
  );
}
