import { useDeferredValue, useState, type ReactNode } from 'react';

import { GlossaryBrowser } from '@/components/glossary/GlossaryBrowser';
import { Screen } from '@/components/layout/Screen';
import { SearchHeader } from '@/components/layout/SearchHeader';
import { t } from '@/src/i18n/i18n';
import { normalizeQuery } from '@/src/search/normalizeQuery';

import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  // The lists render at low priority, so a keystroke never waits for them.
  const normalizedQuery = useDeferredValue(normalizeQuery(text));

  return (
    <Screen>
      <SearchHeader placeholder={t('search.placeholder')} value={text} onChange={setText} />
      {normalizedQuery === '' ? (
        <GlossaryBrowser />
      ) : (
        <SearchResults normalizedQuery={normalizedQuery} onClear={() => setText('')} />
      )}
    </Screen>
  );
}
