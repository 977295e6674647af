import { Fragment, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, SheetScrollView, type SheetHandle } from '@/components/ui/Sheet';
import { toProgramSource, type ProgramSource } from '@/src/editor/programs';
import { useCatalog } from '@/src/services/useCatalog';

interface ExamplesSheetProps {
  onSelect: (source: ProgramSource) => void;
  onDismiss: () => void;
}

export function ExamplesSheet({ onSelect, onDismiss }: ExamplesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { playgroundExamples } = useCatalog();
  const sheetRef = useRef<SheetHandle>(null);
  const topics = new Set(playgroundExamples.map((example) => example.topic));
  return (
    <Sheet ref={sheetRef} title={t('playground.examples')} onDismiss={onDismiss}>
      <SheetScrollView>
        {Array.from(topics, (topic) => (
          <Fragment key={topic}>
            <SectionLabel label={topic} />
            <ListCard>
              {playgroundExamples
                .filter((example) => example.topic === topic)
                .map((example) => (
                  <LinkRow
                    key={example.id}
                    title={example.title}
                    detail={example.summary}
                    onPress={() => {
                      sheetRef.current?.closeSheet();
                      onSelect(toProgramSource(example));
                    }}
                  />
                ))}
            </ListCard>
          </Fragment>
        ))}
      </SheetScrollView>
    </Sheet>
  );
}
