import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeScrollView } from '@/components/code/CodeScrollView';
import { CodeText, HighlightedCode } from '@/components/code/CodeText';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useFontScale } from '@/src/theme/useFontScale';

import type { CaseField } from './caseFields';

const MAX_FIELD_LINE_COUNT = 20;
/** Aligns the values of all rows, at font scale 1. */
const MIN_LABEL_WIDTH = 82;

/** `children` go under the label when they do not fit beside it. */
export function LabelledRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  const minWidth = MIN_LABEL_WIDTH * useFontScale();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="caption" className="pt-0.5" style={{ minWidth }}>
        {label}
      </Text>
      {children}
    </View>
  );
}

function FieldValue({ kind, fileName, text }: CaseField): ReactNode {
  const isActual = kind.startsWith('actual');
  const visibleText = text.trimEnd();
  if (visibleText === '') {
    return (
      <Text variant="bodySmall" font="italic" color={isActual ? 'danger' : 'textMuted'}>
        {t('exercises.cases.nothing')}
      </Text>
    );
  }
  if (kind === 'expectedDrawing') {
    return (
      <Text variant="bodySmall" className="max-w-full">
        {visibleText}
      </Text>
    );
  }
  if (kind === 'testCode' || kind === 'startingValues' || fileName?.endsWith('.py')) {
    return (
      <CodeScrollView className="max-w-full grow-0" contentContainerClassName="p-0">
        <CodeText>
          <HighlightedCode code={visibleText} />
        </CodeText>
      </CodeScrollView>
    );
  }
  return (
    <CodeText
      color={isActual ? 'danger' : 'codeText'}
      numberOfLines={MAX_FIELD_LINE_COUNT}
      className="max-w-full"
    >
      {visibleText}
    </CodeText>
  );
}

interface CaseFieldListProps {
  fields: CaseField[];
  testCodeLabel?: string;
}

export function CaseFieldList({ fields, testCodeLabel }: CaseFieldListProps): ReactNode {
  return fields.map(({ kind, fileName = '', text }) => {
    const label = kind === 'testCode' ? testCodeLabel : undefined;
    return (
      <LabelledRow
        key={`${kind}:${fileName}`}
        label={label ?? t(`exercises.cases.${kind}`, { name: fileName })}
      >
        <FieldValue kind={kind} fileName={fileName} text={text} />
      </LabelledRow>
    );
  });
}
