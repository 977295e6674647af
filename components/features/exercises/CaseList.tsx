import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeScrollView } from '@/components/code/CodeScrollView';
import { CodeText, HighlightedCode } from '@/components/code/CodeText';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { isCaseVisible } from '@/src/python/grading';
import type { CaseResult } from '@/src/python/types';

import { getCaseStatus, listCaseFields, listStartedResults, type CaseField } from './caseFields';

const MAX_FIELD_LINE_COUNT = 20;

const STATUS_STYLES = {
  pending: { icon: CircleDashed, color: 'textMuted' },
  passed: { icon: CircleCheck, color: 'primary' },
  failed: { icon: CircleX, color: 'danger' },
  timeout: { icon: CircleX, color: 'danger' },
} as const;

function FieldRow({ field: { kind, fileName = '', text } }: { field: CaseField }): ReactNode {
  const { t } = useTranslation();
  const isActual = kind.startsWith('actual');
  const visibleText = text.trimEnd();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="caption" className="min-w-[92px] pt-0.5">
        {t(`exercises.cases.${kind}`, { name: fileName })}
      </Text>
      {visibleText === '' ? (
        <Text variant="bodySmall" font="italic" color={isActual ? 'danger' : 'textMuted'}>
          {t('exercises.cases.nothing')}
        </Text>
      ) : (
        <CodeText
          color={isActual ? 'danger' : 'codeText'}
          numberOfLines={MAX_FIELD_LINE_COUNT}
          className="max-w-full"
        >
          {visibleText}
        </CodeText>
      )}
    </View>
  );
}

interface CaseRowProps {
  index: number;
  exerciseCase: ExerciseCase;
  caseResult: CaseResult | undefined;
}

function CaseRow({ index, exerciseCase, caseResult }: CaseRowProps): ReactNode {
  const { t } = useTranslation();
  const status = getCaseStatus(caseResult);
  const { icon, color } = STATUS_STYLES[status];
  const name = t('exercises.cases.name', { number: index + 1 });
  return (
    <View role="group" aria-label={name} className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon icon={icon} color={color} size={18} />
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
      {exerciseCase.testCode !== undefined && (
        <View className="-mx-3.5 -mb-3">
          <CodeScrollView>
            <CodeText>
              <HighlightedCode code={exerciseCase.testCode} />
            </CodeText>
          </CodeScrollView>
        </View>
      )}
      {listCaseFields(exerciseCase, caseResult).map((field) => (
        <FieldRow key={field.fileName ?? field.kind} field={field} />
      ))}
    </View>
  );
}

interface CaseListProps {
  cases: ExerciseCase[];
  caseResults: CaseResult[] | undefined;
}

/** Memoised, because its screen renders on every keystroke. */
export const CaseList = memo(function CaseList({
  cases,
  caseResults = [],
}: CaseListProps): ReactNode {
  const { t } = useTranslation();
  const startedResults = listStartedResults(caseResults);
  return (
    <>
      <SectionLabel label={t('exercises.cases.title')} />
      <ListCard>
        {cases.map(
          (exerciseCase, index) =>
            isCaseVisible(cases, caseResults, index) && (
              <CaseRow
                key={index}
                index={index}
                exerciseCase={exerciseCase}
                caseResult={startedResults[index]}
              />
            ),
        )}
      </ListCard>
    </>
  );
});
