import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Telescope from 'lucide-react-native/icons/telescope';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Question } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';
import { useIsShortWindow } from '@/src/theme/useIsShortWindow';

import { findClosestPoint, listRecapPoints } from './recapPoints';

interface RecapBodyProps {
  question: Question;
  /** Shows every point, instead of the one that is closest to `question`. */
  isExpanded: boolean;
}

function RecapBody({ question, isExpanded }: RecapBodyProps): ReactNode {
  const navigation = useRootNavigation();
  const { id: lessonId, title, blocks } = useCatalog().getLesson(question.lessonId);
  const points = listRecapPoints(blocks);
  const streakNote = t('daily.recap.streakNote');
  return (
    <View className="-mt-1.5 px-4">
      {isExpanded ? (
        <MarkdownText source={`- ${points.join('\n- ')}\n\n${streakNote}`} variant="bodySmall" />
      ) : (
        <InlineMarkdown
          source={`${findClosestPoint(points, question)} ${streakNote}`}
          variant="bodySmall"
        />
      )}
      <TextButton
        role="link"
        icon={BookOpen}
        color="info"
        label={t('daily.recap.readLesson', { title })}
        className="-mt-1.5"
        onPress={() => navigation.navigate('Lesson', { lessonId, isLookup: true })}
      />
    </View>
  );
}

/** The recap of the lesson of `question`, unless that lesson is complete. */
export function LessonRecap({ question }: { question: Question }): ReactNode {
  const { completedLessonIds } = useCourseProgress();
  const isShortWindow = useIsShortWindow();
  const [isExpanded, setIsExpanded] = useState(false);
  if (completedLessonIds.has(question.lessonId)) return null;
  // In a short window, even one point would push the question out of view.
  const hasBody = isExpanded || !isShortWindow;
  return (
    <View className="rounded-panel bg-info-soft">
      <PressableScale
        aria-expanded={isExpanded}
        className="z-10"
        pressedScale={0.98}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View className="min-h-11 flex-row items-center gap-2 py-2 pl-4 pr-3">
          <Icon icon={Telescope} color="info" size={18} />
          <Text variant="labelSmall" color="info" isScaleLimited className="flex-1">
            {t(hasBody ? 'daily.recap.title' : 'daily.recap.expand')}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="info" size={18} />
        </View>
      </PressableScale>
      {hasBody && <RecapBody question={question} isExpanded={isExpanded} />}
    </View>
  );
}
