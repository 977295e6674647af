import Keyboard from 'lucide-react-native/icons/keyboard';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Project } from '@/src/content/types';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

export function RunExampleFooter({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  usePythonWarmUp();

  function openSolution(stdin?: string): void {
    navigation.navigate('Playground', { name: project.title, code: project.solutionCode, stdin });
  }

  return (
    <ScreenFooter className="flex-col items-stretch gap-1.5">
      <Button
        icon={Play}
        isIconFilled
        label={t('projects.run')}
        accessibilityHint={t('projects.runNote')}
        onPress={() => openSolution(project.sampleStdin)}
      />
      {project.sampleStdin ? (
        <TextButton
          icon={Keyboard}
          label={t('run.play')}
          accessibilityHint={t('run.playHint')}
          className="-mb-2.5 -mt-1 self-center"
          onPress={() => openSolution()}
        />
      ) : (
        <Text variant="caption" isScaleLimited className="text-center">
          {t('projects.runNote')}
        </Text>
      )}
    </ScreenFooter>
  );
}
