import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useEnsureProjectProgram, useStartedProjectIds } from '@/src/queries/projectPrograms';

/** Opens the learner's program for `project`, which the first press creates from starterCode. */
export function OpenProgramButton({ project }: { project: Project }): ReactNode {
  const navigation = useRootNavigation();
  const { mutate: ensureProgram } = useEnsureProjectProgram();
  const isStarted = useStartedProjectIds().includes(project.id);

  function openProgram(): void {
    ensureProgram(project, {
      onSuccess: (programId) => navigation.navigate('Playground', { programId }),
    });
  }

  return (
    <TextButton
      icon={isStarted ? Pencil : Play}
      label={t(isStarted ? 'projects.openProgram' : 'content.code.tryInPlayground')}
      onPress={openProgram}
    />
  );
}
