import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeActionBar } from '@/components/code/CodeActionBar';
import { CodeBlock } from '@/components/code/CodeBlock';
import { CopyButton } from '@/components/code/CopyButton';
import { HintCallout } from '@/components/python/HintCallout';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Exercise } from '@/src/content/exerciseTypes';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';

interface HintsSheetProps {
  exercise: Exercise;
  revealedCount: number;
  onReveal: () => void;
  onDismiss: () => void;
}

export function HintsSheet({
  exercise: { hints, solutionCode },
  revealedCount,
  onReveal,
  onDismiss,
}: HintsSheetProps): ReactNode {
  const { t } = useTranslation();
  const hasMoreHints = revealedCount < hints.length;
  useAnnouncement(stripInlineMarkdown(hints[revealedCount - 1] ?? t('exercises.hints.solution')));

  return (
    <Sheet title={t('exercises.hints.title')} onDismiss={onDismiss}>
      <SheetScrollView>
        {hints.slice(0, revealedCount).map((hint, index) => (
          <HintCallout
            key={index}
            title={t('exercises.hints.name', { number: index + 1, total: hints.length })}
            text={hint}
          />
        ))}
        {revealedCount > hints.length ? (
          <>
            <SectionLabel label={t('exercises.hints.solution')} />
            <CodeBlock code={solutionCode}>
              <CodeActionBar>
                <CopyButton code={solutionCode} />
              </CodeActionBar>
            </CodeBlock>
          </>
        ) : (
          <Button
            variant="soft"
            size="small"
            label={t(hasMoreHints ? 'exercises.hints.next' : 'exercises.hints.showSolution')}
            onPress={onReveal}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
