import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { GlossaryBrowser } from '@/components/glossary/GlossaryBrowser';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { SearchField } from '@/components/ui/SearchField';
import { normalizeQuery } from '@/src/search/normalizeQuery';

import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // The lists are memoised and render at low priority, so a keystroke never waits for them.
  const normalizedQuery = useDeferredValue(normalizeQuery(text));
  const clearText = useCallback(() => setText(''), []);
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));

  return (
    <Screen>
      <StackHeader>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={text}
          onChange={setText}
        />
      </StackHeader>
      {normalizedQuery === '' ? (
        <GlossaryBrowser />
      ) : (
        <SearchResults normalizedQuery={normalizedQuery} onClear={clearText} />
      )}
    </Screen>
  );
}
