import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { toProgramSource, type ProgramSource } from '@/src/editor/programs';
import { usePrograms } from '@/src/queries/programs';
import { useCatalog } from '@/src/services/useCatalog';
import { SCREEN_GAP, SCREEN_GUTTER } from '@/src/theme/metrics';

import { RecentProgramRow } from './RecentProgramRow';

/** Leaves the first examples in view on the smallest phone. */
const INITIAL_PROGRAM_COUNT = 2;
const PROGRAM_PAGE_SIZE = 20;

interface ExamplesSheetProps {
  onSelect: (source: ProgramSource) => void;
  onDismiss: () => void;
}

function ExampleTopics({ onSelect }: Pick<ExamplesSheetProps, 'onSelect'>): ReactNode {
  const { playgroundExamples } = useCatalog();
  const topics = new Set(playgroundExamples.map((example) => example.topic));
  return Array.from(topics, (topic) => (
    <Fragment key={topic}>
      <SectionLabel label={topic} />
      <ListCard>
        {playgroundExamples
          .filter((example) => example.topic === topic)
          .map((example) => (
            <LinkRow
              key={example.id}
              title={example.title}
              detail={example.summary}
              onPress={() => onSelect(toProgramSource(example))}
            />
          ))}
      </ListCard>
    </Fragment>
  ));
}

export function ExamplesSheet({ onSelect, onDismiss }: ExamplesSheetProps): ReactNode {
  const { t } = useTranslation();
  const [programCount, setProgramCount] = useState(INITIAL_PROGRAM_COUNT);
  // The extra entry tells whether older ones exist.
  const { data: entries = [], isPending, isError, refetch } = usePrograms(programCount + 1);
  // Opening before the entries are read would move the examples under the learner's finger.
  if (isPending) return null;

  return (
    <Sheet title={t('playground.examples.title')} onDismiss={onDismiss}>
      <FlatList
        data={entries.slice(0, programCount)}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ gap: SCREEN_GAP, padding: SCREEN_GUTTER, paddingTop: 0 }}
        renderItem={({ item }) => (
          <RecentProgramRow program={item} onPress={() => onSelect(item)} />
        )}
        ListHeaderComponent={
          entries.length > 0 || isError ? (
            <SectionLabel label={t('playground.examples.recent')} />
          ) : null
        }
        ListFooterComponent={
          <View className="gap-3">
            {isError && (
              <View className="px-1">
                <Text variant="bodySmall">{t('common.loadFailed.message')}</Text>
                <TextButton
                  icon={RotateCcw}
                  label={t('common.tryAgain')}
                  onPress={() => void refetch()}
                />
              </View>
            )}
            {entries.length > programCount && (
              <TextButton
                icon={ChevronDown}
                label={t('playground.examples.showOlder')}
                className="-my-2 self-center"
                onPress={() => setProgramCount(programCount + PROGRAM_PAGE_SIZE)}
              />
            )}
            <ExampleTopics onSelect={onSelect} />
          </View>
        }
      />
    </Sheet>
  );
}
