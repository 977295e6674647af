import { useState, type ReactNode } from 'react';

import { GlossaryBrowser } from '@/components/glossary/GlossaryBrowser';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SearchButton } from '@/components/layout/SearchButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { ListCard } from '@/components/ui/ListCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { GuideRow } from './guide/GuideRow';
import { CheatSheetList } from './sheet/CheatSheetList';

const TABS = ['sheets', 'guides', 'glossary'] as const;

function GuideList(): ReactNode {
  const navigation = useRootNavigation();
  const { guides } = useCatalog();
  return (
    <ScreenScrollView>
      <ListCard>
        {guides.map((guide) => (
          <GuideRow
            key={guide.id}
            guide={guide}
            onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
          />
        ))}
      </ListCard>
    </ScreenScrollView>
  );
}

export function ReferenceScreen(): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]>('sheets');
  const labelsKey = useIsCompactWidth() ? 'reference.compactTabs' : 'reference.tabs';
  return (
    <Screen>
      <StackHeader title={t('reference.title')}>
        <SearchButton />
      </StackHeader>
      <Column className="pb-2 pt-1">
        <SegmentedControl
          label={t('reference.title')}
          segments={TABS.map((value) => ({ value, label: t(`${labelsKey}.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === 'sheets' && <CheatSheetList />}
      {tab === 'guides' && <GuideList />}
      {tab === 'glossary' && <GlossaryBrowser />}
    </Screen>
  );
}
