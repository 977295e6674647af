import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { listSuggestions, type Suggestion } from '@/src/domain/suggestions';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useChallengeProgress } from '@/src/queries/challengeProgress';
import { useInProgressExerciseIds } from '@/src/queries/exerciseProgress';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useMasteryAnswers } from '@/src/queries/mastery';
import { useStartedProjectIds } from '@/src/queries/projectPrograms';
import { useTestStatuses } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';
import { useToday } from '@/src/services/useToday';

import { describeSuggestion } from './describeSuggestion';

function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const navigation = useRootNavigation();
  const { icon, tone, ...rowProps } = describeSuggestion(suggestion, navigation);
  return <LinkRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />;
}

export function Suggestions({ dueCount }: { dueCount: number }): ReactNode {
  const catalog = useCatalog();
  const today = useToday();
  const level = useLearnerLevel();
  const progress = useChallengeProgress();
  const testStatuses = useTestStatuses();
  const inProgressExerciseIds = useInProgressExerciseIds();
  const startedProjectIds = useStartedProjectIds();
  const answers = useMasteryAnswers();
  const suggestions = listSuggestions({
    catalog,
    today,
    level,
    progress,
    dueCount,
    testStatuses,
    inProgressExerciseIds,
    startedProjectIds,
    answers,
  });
  if (suggestions.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('learn.suggestions.title')} />
      <ListCard>
        {suggestions.map((suggestion) => (
          <SuggestionRow key={suggestion.type} suggestion={suggestion} />
        ))}
      </ListCard>
    </>
  );
}
