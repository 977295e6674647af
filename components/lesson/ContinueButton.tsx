import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Lesson } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

interface ContinueButtonProps {
  /** `undefined` when every lesson is complete or known. */
  nextLesson: Lesson | undefined;
  onOpenLesson: (lessonId: string) => void;
  /** Called before the Projects tab opens. */
  onLeave?: () => void;
}

export function ContinueButton({
  nextLesson,
  onOpenLesson,
  onLeave,
}: ContinueButtonProps): ReactNode {
  const navigation = useRootNavigation();

  function openProjects(): void {
    onLeave?.();
    navigation.popTo('Tabs', { screen: 'ProjectsTab' });
  }

  return nextLesson ? (
    <Button
      label={t('learn.summary.nextLesson', { title: nextLesson.title })}
      trailingIcon={ArrowRight}
      onPress={() => onOpenLesson(nextLesson.id)}
    />
  ) : (
    <Button label={t('learn.openProjects')} trailingIcon={ArrowRight} onPress={openProjects} />
  );
}
