import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCourseProgress } from '@/src/queries/lessonProgress';

/** Renders nothing once a lesson, a placement or a test has shown the learner's level. */
export function PlacementCard(): ReactNode {
  const navigation = useRootNavigation();
  const { completedLessonIds } = useCourseProgress();
  const { placementLevel, knownModuleIds } = useLearnerLevel();
  if (completedLessonIds.size > 0 || placementLevel !== null || knownModuleIds.size > 0)
    return null;

  return (
    <ListCard>
      <LinkRow
        leading={<IconTile icon={Compass} tone="accent" />}
        title={t('learn.home.placementTitle')}
        detail={t('learn.home.placementDetail')}
        onPress={() => navigation.navigate('Placement')}
      />
    </ListCard>
  );
}
