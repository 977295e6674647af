import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SearchList } from '@/components/layout/SearchList';
import { HintCallout } from '@/components/python/HintCallout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';
import { bundledIndex } from '@/src/search/bundledIndex';
import { explainError } from '@/src/search/explainError';
import { searchContent } from '@/src/search/searchContent';
import { getSourceKey, listSources } from '@/src/search/sources';
import { useCatalog } from '@/src/services/useCatalog';

import { ResultCard } from './ResultCard';

interface SearchResultsProps {
  normalizedQuery: string;
  onClear: () => void;
}

export function SearchResults({ normalizedQuery, onClear }: SearchResultsProps): ReactNode {
  const catalog = useCatalog();
  const results = searchContent(bundledIndex, listSources(catalog), normalizedQuery);
  const explanation = explainError(catalog.errorHints, normalizedQuery);
  const countLabel = t('search.resultCount', { count: results.length });
  useAnnouncement(countLabel);

  return (
    <SearchList
      // A new query starts at the top, and renders only the first rows.
      key={normalizedQuery}
      data={results}
      initialNumToRender={5}
      keyExtractor={({ source }) => getSourceKey(source)}
      renderItem={({ item }) => <ResultCard result={item} />}
      ListHeaderComponent={
        <View className="gap-3">
          {explanation && (
            <HintCallout
              title={explanation.exceptionType}
              text={explanation.text}
              lessonId={explanation.lessonId}
            />
          )}
          {results.length > 0 && <SectionLabel label={countLabel} />}
        </View>
      }
      ListEmptyComponent={
        explanation ? null : (
          <EmptyState
            pose="empty"
            title={t('search.noResults.title')}
            message={t('search.noResults.message')}
          >
            <Button label={t('search.noResults.action')} onPress={onClear} />
          </EmptyState>
        )
      }
    />
  );
}
