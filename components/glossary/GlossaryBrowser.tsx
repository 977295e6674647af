import { useState, type ReactNode } from 'react';

import { SearchList } from '@/components/layout/SearchList';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { GlossaryEntry } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

import { GlossaryCard } from './GlossaryCard';

const ALL_INITIALS = 'all';

/** Strips leading symbols, so that `*args` sorts under A. */
function getSortKey({ term }: GlossaryEntry): string {
  return term.replace(/^\W+/, '').toUpperCase();
}

export function GlossaryBrowser(): ReactNode {
  const { glossary } = useCatalog();
  const [initial, setInitial] = useState(ALL_INITIALS);
  const rows = glossary
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const initials = [...new Set(rows.map(({ sortKey }) => sortKey.charAt(0)))];
  const visibleRows = rows.filter(
    ({ sortKey }) => initial === ALL_INITIALS || sortKey.startsWith(initial),
  );

  return (
    <>
      <ChipRow
        label={t('search.initials')}
        chips={[
          { value: ALL_INITIALS, label: t('search.allTerms') },
          ...initials.map((value) => ({ value, label: value })),
        ]}
        value={initial}
        onChange={setInitial}
      />
      <SearchList
        key={initial}
        data={visibleRows}
        keyExtractor={({ entry }) => entry.id}
        ListHeaderComponent={
          <SectionLabel
            label={t('search.glossary')}
            trailing={
              <Text variant="caption">{t('search.termCount', { count: visibleRows.length })}</Text>
            }
          />
        }
        renderItem={({ item: { entry } }) => (
          <GlossaryCard entry={entry}>
            <Text variant="label">{entry.term}</Text>
            <InlineMarkdown variant="bodySmall" source={entry.definition} />
          </GlossaryCard>
        )}
      />
    </>
  );
}
