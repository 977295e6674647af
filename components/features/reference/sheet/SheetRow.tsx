import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { describeRow } from '@/components/code/cheatSheet/describeRow';
import { CodeBlock } from '@/components/code/CodeBlock';
import { CodeOutput } from '@/components/code/CodeOutput';
import { ProgramActions } from '@/components/code/ProgramActions';
import { PressableScale } from '@/components/ui/PressableScale';
import { TargetOutline } from '@/components/ui/TargetOutline';
import type { CheatSheetRow } from '@/src/content/cheatSheetTypes';
import { createSnippetProgram } from '@/src/content/createSnippetProgram';
import { t } from '@/src/i18n/i18n';

import { RowLink } from './RowLink';
import { RowSummary } from './RowSummary';

interface SheetRowProps {
  ref?: Ref<View>;
  row: CheatSheetRow;
  setupCode: string | undefined;
  programName: string;
  hasDivider: boolean;
  /** Outlines the row, which then starts expanded. */
  isMarked: boolean;
  onToggle: (isExpanded: boolean) => void;
}

/** Expands to the row's complete program and its lesson or guide link. */
export function SheetRow({
  ref,
  row,
  setupCode,
  programName,
  hasDivider,
  isMarked,
  onToggle,
}: SheetRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isMarked);
  const program = createSnippetProgram(row, setupCode);

  function toggleExpanded(): void {
    setIsExpanded(!isExpanded);
    onToggle(!isExpanded);
  }

  return (
    <View ref={ref}>
      {hasDivider && <View className="mx-3 h-px bg-border" />}
      <PressableScale
        aria-label={describeRow(row)}
        aria-expanded={isExpanded}
        className="p-3"
        pressedScale={0.98}
        onPress={toggleExpanded}
      >
        <RowSummary row={row} isExpanded={isExpanded} />
      </PressableScale>
      {isExpanded && (
        <View className="px-1.5">
          <CodeBlock code={program}>
            {row.stdin !== undefined && (
              <CodeOutput label={t('content.code.input')} text={row.stdin} />
            )}
            <ProgramActions name={programName} code={program} stdin={row.stdin} />
          </CodeBlock>
          <View className="px-1.5">
            <RowLink row={row} />
          </View>
        </View>
      )}
      {isMarked && <TargetOutline shape="panel" />}
    </View>
  );
}
