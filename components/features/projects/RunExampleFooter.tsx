import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

export function RunExampleFooter({ project }: { project: Project }): ReactNode {
  const navigation = useRootNavigation();
  const buttonSize = useIsCompactWidth() ? 'small' : 'regular';
  usePythonWarmUp();

  function openSolution(stdin?: string): void {
    navigation.navigate('Playground', { name: project.title, code: project.solutionCode, stdin });
  }

  const runProps = {
    label: t('projects.run'),
    accessibilityHint: t('projects.runNote'),
    onPress: () => openSolution(project.sampleStdin),
  };

  return project.sampleStdin ? (
    <ScreenFooter className="gap-2">
      <Button
        variant="outline"
        size={buttonSize}
        label={t('run.play')}
        accessibilityHint={t('run.playHint')}
        className="shrink grow"
        onPress={() => openSolution()}
      />
      <Button {...runProps} size={buttonSize} className="grow" />
    </ScreenFooter>
  ) : (
    <ScreenFooter className="flex-col items-stretch gap-1.5">
      <Button {...runProps} icon={Play} isIconFilled />
      <Text variant="caption" isScaleLimited className="text-center">
        {t('projects.runNote')}
      </Text>
    </ScreenFooter>
  );
}
