import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeBlock } from '@/components/code/CodeBlock';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { PressableRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { isTask } from '@/src/domain/practiceItems';
import type { ItemResult } from '@/src/domain/practiceRound';
import { t } from '@/src/i18n/i18n';

function ResultRow({ result, onPress }: { result: ItemResult; onPress: () => void }): ReactNode {
  const { item, isCorrect } = result;
  return (
    <View className="gap-3 py-1">
      <PressableRow accessibilityHint={t('practice.summary.explanationHint')} onPress={onPress}>
        <View className="flex-row items-center gap-2.5">
          <Icon icon={isCorrect ? CircleCheck : CircleX} color={isCorrect ? 'primary' : 'danger'} />
          <View className="flex-1">
            <InlineMarkdown source={isTask(item) ? item.goal : item.stem} variant="label" />
          </View>
          <Icon icon={ChevronRight} color="textMuted" />
        </View>
      </PressableRow>
      {item.code !== undefined && <CodeBlock code={item.code} />}
    </View>
  );
}

interface ResultSectionProps {
  results: ItemResult[];
  /** Selects the entries of `results` to list. */
  isCorrect: boolean;
  onOpen: (result: ItemResult) => void;
}

export function ResultSection({ results, isCorrect, onOpen }: ResultSectionProps): ReactNode {
  const listedResults = results.filter((result) => result.isCorrect === isCorrect);
  if (listedResults.length === 0) return null;
  return (
    <>
      <SectionLabel
        label={t(
          isCorrect ? 'practice.summary.correctSection' : 'practice.summary.incorrectSection',
        )}
      />
      <ListCard>
        {listedResults.map((result) => (
          <ResultRow key={result.item.id} result={result} onPress={() => onOpen(result)} />
        ))}
      </ListCard>
    </>
  );
}
