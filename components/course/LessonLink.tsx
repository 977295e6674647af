import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';
import type { ColorToken } from '@/src/theme/colors';

interface LessonLinkProps {
  lessonId: string;
  /** The passage to open at. The default is the top. */
  blockIndex?: number;
  /** Opens at this question when it is a quick check of the lesson. */
  questionId?: string;
  color?: ColorToken;
}

/** Opens a lesson as a look-up. */
export function LessonLink({
  lessonId,
  blockIndex,
  questionId,
  color,
}: LessonLinkProps): ReactNode {
  const navigation = useRootNavigation();
  const { title, blocks } = useCatalog().getLesson(lessonId);
  const checkIndex = blocks.findIndex(
    (block) => block.type === 'check' && block.checkId === questionId,
  );
  return (
    <TextButton
      role="link"
      icon={BookOpen}
      color={color}
      label={t('content.lessonLink', { title })}
      onPress={() =>
        navigation.navigate('Lesson', {
          lessonId,
          blockIndex: checkIndex === -1 ? blockIndex : checkIndex,
          isLookup: true,
        })
      }
    />
  );
}
