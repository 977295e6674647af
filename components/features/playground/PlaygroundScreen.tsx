import { useState, type ReactNode } from 'react';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { toProgramSource, type ProgramSource } from '@/src/editor/programs';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useSavedProgram, useSelectTabProgram, useTabProgram } from '@/src/queries/programs';
import { useCatalog } from '@/src/services/useCatalog';

import { createProgram } from './createProgram';
import { PlaygroundWorkspace } from './PlaygroundWorkspace';

/** Its selection is stored, so My programs can change it and a restart keeps it. */
export function PlaygroundTabScreen(): ReactNode {
  const query = useTabProgram();
  const { mutate: selectTabProgram } = useSelectTabProgram();
  const [firstExample] = useCatalog().playgroundExamples;
  const [defaultProgram] = useState(() =>
    createProgram(firstExample ? toProgramSource(firstExample) : { code: '' }),
  );
  return (
    <Screen hasHeaderGradient>
      {query.data === undefined && (
        <TabHeader title={t('playground.title')} caption={t('playground.runnerState.idle')} />
      )}
      {/* The read is too short for a spinner, and the editor then shows its own. */}
      {!query.isPending && (
        <QueryBoundary query={query}>
          {(tabProgram) => (
            <PlaygroundWorkspace
              isTab
              selectedProgram={tabProgram ?? defaultProgram}
              onProgramStarted={(programId, exampleId) =>
                selectTabProgram({ programId, exampleId })
              }
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}

function PushedPlayground({ initialSource }: { initialSource: ProgramSource }): ReactNode {
  const [selectedProgram] = useState(() => createProgram(initialSource));
  return <PlaygroundWorkspace isTab={false} selectedProgram={selectedProgram} />;
}

function SavedProgramPlayground({ programId }: { programId: string }): ReactNode {
  const query = useSavedProgram(programId);
  return (
    <>
      {query.data === undefined && <StackHeader title={t('playground.title')} />}
      <QueryBoundary query={query}>
        {(program) => <PlaygroundWorkspace isTab={false} selectedProgram={program} />}
      </QueryBoundary>
    </>
  );
}

export function PlaygroundScreen({ route }: RootScreenProps<'Playground'>): ReactNode {
  return (
    <Screen>
      {'programId' in route.params ? (
        <SavedProgramPlayground key={route.params.programId} programId={route.params.programId} />
      ) : (
        <PushedPlayground key={route.params.code} initialSource={route.params} />
      )}
    </Screen>
  );
}
