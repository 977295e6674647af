import { useNavigationState, useRoute } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';

function usePreviousRouteName(): string | undefined {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1]?.name,
  );
}

/** Links to the next lesson, if the test was opened from a lesson or from Modules. */
export function BackToCourseCard(): ReactNode {
  const navigation = useRootNavigation();
  const previousRouteName = usePreviousRouteName();
  const { nextLesson } = useLearnerLevel();
  if (previousRouteName !== 'Lesson' && previousRouteName !== 'Modules') return null;

  function openCourse(): void {
    if (nextLesson) navigation.popTo('Lesson', { lessonId: nextLesson.id });
    else navigation.popTo('Tabs', { screen: 'LearnTab' });
  }

  return (
    <ListCard>
      <LinkRow
        leading={<IconTile icon={BookOpen} tone="primary" />}
        title={t('tests.result.backToCourse')}
        detail={nextLesson && t('tests.result.nextLesson', { title: nextLesson.title })}
        onPress={openCourse}
      />
    </ListCard>
  );
}
