import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Telescope from 'lucide-react-native/icons/telescope';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { getRecapText } from './getRecapText';

/** In a shorter window, at a font scale of 1, the recap would push the question out of view. */
const MIN_EXPANDED_WINDOW_HEIGHT = 700;

function CollapsedRecap({ onExpand }: { onExpand: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableScale aria-expanded={false} pressedScale={0.98} onPress={onExpand}>
      <View className="min-h-11 flex-row items-center gap-2 rounded-panel bg-info-soft py-2 pl-4 pr-3">
        <Icon icon={Telescope} color="info" size={18} />
        <Text variant="labelSmall" font="bold" color="info" isScaleLimited className="flex-1">
          {t('daily.recap.expand')}
        </Text>
        <Icon icon={ChevronDown} color="info" size={18} />
      </View>
    </PressableScale>
  );
}

/** The recap of a lesson, unless it is complete. */
export function LessonRecap({ lessonId }: { lessonId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { title, blocks } = useCatalog().getLesson(lessonId);
  const { completedLessonIds } = useCourseProgress();
  const { height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(height / fontScale >= MIN_EXPANDED_WINDOW_HEIGHT);
  if (completedLessonIds.has(lessonId)) return null;
  if (!isExpanded) return <CollapsedRecap onExpand={() => setIsExpanded(true)} />;
  return (
    <Callout
      icon={Telescope}
      tone="info"
      title={t('daily.recap.title')}
      action={
        <TextButton
          role="link"
          icon={BookOpen}
          color="info"
          label={t('daily.recap.readLesson', { title })}
          onPress={() => navigation.navigate('Lesson', { lessonId, isLookup: true })}
        />
      }
    >
      <InlineMarkdown source={getRecapText(blocks)} variant="bodySmall" />
      <Text variant="bodySmall" font="medium">
        {t('daily.recap.streakNote')}
      </Text>
    </Callout>
  );
}
