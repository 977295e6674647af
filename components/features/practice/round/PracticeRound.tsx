import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { isTask } from '@/src/domain/practiceItems';
import type { ItemResult, PracticeAnswer, Round } from '@/src/domain/practiceRound';
import { t } from '@/src/i18n/i18n';
import { useMasteryAnswers } from '@/src/queries/mastery';

import { MasteryChanges } from './MasteryChanges';
import { PracticeQuestion } from './PracticeQuestion';
import { PracticeSummary } from './PracticeSummary';
import { PracticeTask } from './PracticeTask';
import { SummaryFooter } from './SummaryFooter';

interface PracticeRoundProps {
  round: Round;
  source: PracticeAnswer['source'];
  onStartRound: () => void;
}

/** Asks the round's items, shows the summary, and repeats both for the missed items on request. */
export function PracticeRound({ round, source, onStartRound }: PracticeRoundProps): ReactNode {
  const [initialMasteryAnswers] = useState(useMasteryAnswers());
  const [items, setItems] = useState(round.items);
  const [retryCount, setRetryCount] = useState(0);
  const [itemIndex, setItemIndex] = useState(0);
  const [results, setResults] = useState<ItemResult[]>([]);
  const item = items[itemIndex];
  const seed = `${round.seed}:${retryCount}`;
  const missedItems = results.filter(({ isCorrect }) => !isCorrect).map((result) => result.item);

  /** A task can be answered again, but its first answer is its result. */
  function addResult(result: ItemResult): void {
    setResults((previous) => (previous[itemIndex] ? previous : [...previous, result]));
  }

  function retryMissedItems(): void {
    setItems(missedItems);
    setRetryCount(retryCount + 1);
    setItemIndex(0);
    setResults([]);
  }

  if (!item) {
    return (
      <>
        <StackHeader title={t('practice.title')} />
        <PracticeSummary
          results={results}
          seed={seed}
          isRetry={retryCount > 0}
          isReview={source === 'review'}
          isPoolExhausted={round.isPoolExhausted}
        >
          <MasteryChanges items={round.items} initialAnswers={initialMasteryAnswers} />
        </PracticeSummary>
        <SummaryFooter
          onRetry={missedItems.length > 0 ? retryMissedItems : undefined}
          onStartRound={source === 'review' ? undefined : onStartRound}
        />
      </>
    );
  }

  return (
    <>
      <StackHeader>
        <ProgressBar
          className="h-3 flex-1"
          label={t('practice.round.progress')}
          value={results.length}
          maxValue={items.length}
        />
        <Text variant="labelSmall" isScaleLimited>
          {t('practice.round.position', { position: itemIndex + 1, total: items.length })}
        </Text>
      </StackHeader>
      {isTask(item) ? (
        <PracticeTask key={item.id} item={item} seed={seed} source={source} onAnswer={addResult} />
      ) : (
        <PracticeQuestion
          key={item.id}
          item={item}
          seed={seed}
          source={source}
          onAnswer={addResult}
        />
      )}
      <ScreenFooter>
        <Button
          className="flex-1"
          label={t(item === items.at(-1) ? 'practice.round.finish' : 'practice.round.next')}
          trailingIcon={ArrowRight}
          disabled={!results[itemIndex]}
          onPress={() => setItemIndex(itemIndex + 1)}
        />
      </ScreenFooter>
    </>
  );
}
