import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { TargetOutline } from '@/components/ui/TargetOutline';
import type { CheatSheetSection } from '@/src/content/cheatSheetTypes';
import { t } from '@/src/i18n/i18n';

import { SetupCode } from './SetupCode';
import { SheetRow } from './SheetRow';

/** Identifies the "Watch out" callout where a row's id is expected. Row ids have no colon. */
export const TRAPS_ID = ':traps';

interface SheetSectionProps {
  section: CheatSheetSection;
  programName: string;
  markedRowId: string | undefined;
  areTrapsMarked: boolean;
  /** The row, or TRAPS_ID, that receives revealedRowRef. */
  revealedRowId: string | undefined;
  revealedRowRef: Ref<View>;
  onReveal: (rowId: string | undefined) => void;
}

export function SheetSection({
  section,
  programName,
  markedRowId,
  areTrapsMarked,
  revealedRowId,
  revealedRowRef,
  onReveal,
}: SheetSectionProps): ReactNode {
  return (
    <>
      <Card className="px-1.5 py-1.5">
        {section.setupCode !== undefined && <SetupCode code={section.setupCode} />}
        {section.rows.map((row, index) => (
          <SheetRow
            key={row.id}
            ref={row.id === revealedRowId ? revealedRowRef : undefined}
            row={row}
            setupCode={section.setupCode}
            programName={programName}
            hasDivider={index > 0 || section.setupCode !== undefined}
            isMarked={row.id === markedRowId}
            onToggle={(isExpanded) => onReveal(isExpanded ? row.id : undefined)}
          />
        ))}
      </Card>
      {section.traps.length > 0 && (
        <View ref={revealedRowId === TRAPS_ID ? revealedRowRef : undefined}>
          <Callout title={t('reference.sheet.traps')} icon={TriangleAlert} tone="warning">
            {section.traps.map((trap) => (
              <InlineMarkdown key={trap} source={trap} variant="bodySmall" />
            ))}
          </Callout>
          {areTrapsMarked && <TargetOutline shape="panel" />}
        </View>
      )}
    </>
  );
}
