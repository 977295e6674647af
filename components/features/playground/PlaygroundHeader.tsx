import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaveStatus } from '@/components/editor/documentStore';
import { StackHeader } from '@/components/layout/StackHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { useRunnerState } from '@/components/python/useRunnerState';

interface PlaygroundHeaderProps {
  isTab: boolean;
  saveStatus: SaveStatus;
}

export function PlaygroundHeader({ isTab, saveStatus }: PlaygroundHeaderProps): ReactNode {
  const { t } = useTranslation();
  const runnerState = t(`playground.runnerState.${useRunnerState()}`);
  const title = t('playground.title');
  if (!isTab) return <StackHeader title={title} />;
  return (
    <TabHeader title={title} caption={t(`playground.saveStatus.${saveStatus}`, { runnerState })} />
  );
}
