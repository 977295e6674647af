import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import type { Exercise } from '@/src/content/exerciseTypes';

import { CaseList } from './results/CaseList';
import { TargetComparison } from './results/TargetComparison';
import type { ExerciseAttempt } from './useExerciseAttempt';

interface TaskPanelProps {
  exercise: Exercise;
  attempt: ExerciseAttempt;
}

/** Covers the expanded editor with the task and its checks. The editor keeps the keyboard. */
export function TaskPanel({ exercise, attempt }: TaskPanelProps): ReactNode {
  return (
    <View className="absolute inset-0 bg-background">
      <ScrollView nestedScrollEnabled persistentScrollbar keyboardShouldPersistTaps="always">
        <Column className="gap-3 pb-3">
          <MarkdownText variant="bodySmall" source={exercise.task} />
          <TargetComparison exercise={exercise} attempt={attempt} />
          <CaseList
            cases={exercise.cases}
            latestResults={attempt.latestResult?.caseResults}
            isStale={!attempt.currentResult}
          />
        </Column>
      </ScrollView>
    </View>
  );
}
