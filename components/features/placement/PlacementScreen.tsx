import { useState, type ReactNode } from 'react';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { addPlacementAnswer, selectQuestion, type PlacementSession } from '@/src/domain/placement';
import { t } from '@/src/i18n/i18n';
import { usePlacementSession, useRecordPlacementAnswer } from '@/src/queries/placements';
import { useCatalog } from '@/src/services/useCatalog';

import { PlacementHeader } from './PlacementHeader';
import { PlacementQuestion } from './PlacementQuestion';
import { PlacementResult } from './PlacementResult';

function PlacementPage({ session }: { session: PlacementSession }): ReactNode {
  const catalog = useCatalog();
  const [placement, setPlacement] = useState(session.placement);
  const { mutate: recordAnswer, isPending } = useRecordPlacementAnswer();
  const { answers, level } = placement;
  if (level !== null) return <PlacementResult answers={answers} level={level} />;

  const question = selectQuestion(catalog, { ...session, placement });

  function submitAnswer(chosenIndex: number | null): void {
    if (isPending) return;
    const nextPlacement = addPlacementAnswer(catalog, placement, {
      questionId: question.id,
      chosenIndex,
    });
    recordAnswer(
      { placement: nextPlacement, answer: { question, chosenIndex } },
      { onSuccess: () => setPlacement(nextPlacement) },
    );
  }

  return (
    <>
      <PlacementHeader answeredCount={answers.length} />
      <PlacementQuestion
        key={question.id}
        question={question}
        questionNumber={answers.length + 1}
        onSubmit={submitAnswer}
      />
    </>
  );
}

export function PlacementScreen(): ReactNode {
  const query = usePlacementSession();
  return (
    <Screen>
      {query.isError && <StackHeader title={t('placement.title')} />}
      <QueryBoundary query={query}>
        {(session) => <PlacementPage session={session} />}
      </QueryBoundary>
    </Screen>
  );
}
