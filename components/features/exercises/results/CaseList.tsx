import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { t } from '@/src/i18n/i18n';
import { isCaseVisible } from '@/src/python/grading';
import type { CaseResult } from '@/src/python/types';
import { scaleWithText } from '@/src/theme/scaleWithText';

import { CaseFieldList } from './CaseFieldList';
import {
  getCaseStatus,
  listActualFields,
  listExpectedFields,
  listInputFields,
  listStartedResults,
} from './caseFields';

const STATUS_STYLES = {
  pending: { icon: CircleDashed, color: 'textMuted' },
  passed: { icon: CircleCheck, color: 'primary' },
  failed: { icon: CircleX, color: 'danger' },
  timeout: { icon: CircleX, color: 'danger' },
} as const;

interface CaseRowProps {
  index: number;
  exerciseCase: ExerciseCase;
  caseResult: CaseResult | undefined;
}

function CaseRow({ index, exerciseCase, caseResult }: CaseRowProps): ReactNode {
  const status = getCaseStatus(caseResult);
  const { icon, color } = STATUS_STYLES[status];
  const name = t('exercises.cases.name', { number: index + 1 });
  return (
    <View role="group" aria-label={name} className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon icon={icon} color={color} size={scaleWithText(18)} />
        <Text variant="labelSmall" className="grow">
          {name}
        </Text>
        {status !== 'pending' && (
          <Text variant="badge" color={color}>
            {t(`exercises.cases.status.${status}`)}
          </Text>
        )}
      </View>
      {exerciseCase.description !== undefined && (
        <MarkdownText variant="bodySmall" source={exerciseCase.description} />
      )}
      <CaseFieldList
        fields={[
          ...listInputFields(exerciseCase),
          ...listExpectedFields(exerciseCase),
          ...listActualFields(exerciseCase, caseResult),
        ]}
      />
    </View>
  );
}

interface CaseListProps {
  cases: ExerciseCase[];
  latestResults: CaseResult[] | undefined;
  /** Hides latestResults, but keeps the hidden case that they revealed. */
  isStale: boolean;
}

export function CaseList({ cases, latestResults = [], isStale }: CaseListProps): ReactNode {
  const results = isStale ? [] : listStartedResults(latestResults);
  const visibleEntries = [...cases.entries()].filter(([index]) =>
    isCaseVisible(cases, latestResults, index),
  );
  const hiddenCount = cases.length - visibleEntries.length;
  return (
    <>
      <SectionLabel label={t('exercises.cases.title')} />
      <ListCard>
        {visibleEntries.map(([index, exerciseCase]) => (
          <CaseRow
            key={index}
            index={index}
            exerciseCase={exerciseCase}
            caseResult={results[index]}
          />
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption">{t('exercises.cases.hidden', { count: hiddenCount })}</Text>
        )}
      </ListCard>
    </>
  );
}
