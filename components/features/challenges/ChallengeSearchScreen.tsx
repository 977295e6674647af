import { useDeferredValue, useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { SearchHeader } from '@/components/layout/SearchHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getTaskSummary } from '@/src/content/exercises';
import { t } from '@/src/i18n/i18n';
import { normalizeQuery } from '@/src/search/normalizeQuery';
import { searchChallenges } from '@/src/search/searchChallenges';
import { useCatalog } from '@/src/services/useCatalog';

import { ChallengeList } from './ChallengeList';

interface MatchingChallengesProps {
  normalizedQuery: string;
  onClear: () => void;
}

function MatchingChallenges({ normalizedQuery, onClear }: MatchingChallengesProps): ReactNode {
  const catalog = useCatalog();
  const kindLabels = t('challenges.kinds', { returnObjects: true });
  const difficultyLabels = t('challenges.difficulties', { returnObjects: true });
  const challenges = searchChallenges(catalog.challenges, normalizedQuery, (challenge) =>
    [
      catalog.getModule(challenge.moduleId).title,
      catalog.getLesson(challenge.lessonId).title,
      kindLabels[challenge.kind],
      difficultyLabels[challenge.difficulty],
      getTaskSummary(challenge),
    ].join(' '),
  );
  return (
    <ChallengeList
      key={normalizedQuery}
      sections={[{ label: t('search.resultCount', { count: challenges.length }), challenges }]}
      emptyState={
        <EmptyState
          pose="empty"
          title={t('search.noResults.title')}
          message={t('challenges.search.noResults')}
        >
          <Button variant="soft" label={t('challenges.search.showAll')} onPress={onClear} />
        </EmptyState>
      }
    />
  );
}

export function ChallengeSearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const normalizedQuery = useDeferredValue(normalizeQuery(text));
  return (
    <Screen>
      <SearchHeader
        placeholder={t('challenges.search.placeholder')}
        value={text}
        onChange={setText}
      />
      <MatchingChallenges normalizedQuery={normalizedQuery} onClear={() => setText('')} />
    </Screen>
  );
}
