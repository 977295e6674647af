import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeBlock } from '@/components/code/CodeBlock';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import type { Exercise } from '@/src/content/exerciseTypes';
import { t } from '@/src/i18n/i18n';

import { NextStepButton } from '../NextStepButton';
import { SolutionCode } from '../SolutionCode';

interface ComparisonSheetProps {
  exercise: Exercise;
  /** The learner's code, which has passed. */
  code: string;
  onDismiss: () => void;
}

export function ComparisonSheet({ exercise, code, onDismiss }: ComparisonSheetProps): ReactNode {
  return (
    <Sheet title={t('exercises.comparison.title')} onDismiss={onDismiss}>
      <SheetScrollView>
        <SolutionCode label={t('exercises.comparison.ours')} exercise={exercise} />
        <SectionLabel label={t('exercises.comparison.yours')} />
        <CodeBlock code={code} />
      </SheetScrollView>
      <View className="flex-row border-t border-border px-5 py-3">
        <NextStepButton exercise={exercise} onPress={onDismiss} />
      </View>
    </Sheet>
  );
}
