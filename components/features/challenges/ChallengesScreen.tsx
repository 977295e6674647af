import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useCatalog } from '@/src/services/useCatalog';

import { GroupedChallenges } from './GroupedChallenges';
import { ModuleChallenges } from './ModuleChallenges';
import { ModuleList } from './ModuleList';
import { RecommendedChallenges } from './RecommendedChallenges';

const FILTERS = ['forYou', 'byModule', 'drawing', 'classics'] as const;

interface Selection {
  filter: (typeof FILTERS)[number];
  /** Narrows `byModule` to one module. */
  moduleId?: string;
}

export function ChallengesScreen({ route, navigation }: RootScreenProps<'Challenges'>): ReactNode {
  const { challenges } = useCatalog();
  const [{ filter, moduleId }, setSelection] = useState<Selection>({
    filter: route.params?.moduleId ? 'byModule' : 'forYou',
    moduleId: route.params?.moduleId,
  });
  return (
    <Screen>
      <StackHeader title={t('challenges.title')}>
        <IconButton
          icon={Search}
          label={t('challenges.search.open')}
          onPress={() => navigation.navigate('ChallengeSearch')}
        />
      </StackHeader>
      <ChipRow
        label={t('challenges.filterLabel')}
        chips={FILTERS.map((value) => ({ value, label: t(`challenges.filters.${value}`) }))}
        value={filter}
        onChange={(value) => setSelection({ filter: value })}
      />
      {filter === 'forYou' && <RecommendedChallenges />}
      {filter === 'byModule' &&
        (moduleId ? (
          <ModuleChallenges moduleId={moduleId} />
        ) : (
          <ModuleList onSelect={(id) => navigation.push('Challenges', { moduleId: id })} />
        ))}
      {filter === 'drawing' && (
        <GroupedChallenges challenges={challenges.filter(({ kind }) => kind === 'drawing')} />
      )}
      {filter === 'classics' && (
        <GroupedChallenges challenges={challenges.filter(({ isClassic }) => isClassic)} />
      )}
    </Screen>
  );
}
