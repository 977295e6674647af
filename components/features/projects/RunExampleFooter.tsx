import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Project } from '@/src/content/types';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

export function RunExampleFooter({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  usePythonWarmUp();
  return (
    <ScreenFooter className="flex-col items-stretch gap-1.5">
      <Button
        icon={Play}
        isIconFilled
        label={t('projects.run')}
        accessibilityHint={t('projects.runNote')}
        onPress={() =>
          navigation.navigate('Playground', {
            name: project.title,
            code: project.solutionCode,
            stdin: project.sampleStdin,
          })
        }
      />
      <Text variant="caption" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="text-center">
        {t('projects.runNote')}
      </Text>
    </ScreenFooter>
  );
}
