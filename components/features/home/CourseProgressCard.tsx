import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

export function CourseProgressCard(): ReactNode {
  const navigation = useRootNavigation();
  const { lessons, modules } = useCatalog();
  const completedCount = useCourseProgress().completedLessonIds.size;
  const fraction = completedCount / lessons.length;
  const isLargeText = useIsLargeText();
  return (
    <ListCard>
      <LinkRow
        leading={
          !isLargeText && (
            <View className="-my-1.5">
              <ProgressRing fraction={fraction} size={58} strokeWidth={6}>
                <Text variant={fraction === 1 ? 'badge' : 'labelSmall'} allowFontScaling={false}>
                  {Math.round(fraction * 100)}%
                </Text>
              </ProgressRing>
            </View>
          )
        }
        title={t('learn.home.lessonCount', { completedCount, total: lessons.length })}
        detail={t('learn.home.browseModules', { count: modules.length })}
        onPress={() => navigation.navigate('Modules')}
      />
    </ListCard>
  );
}
