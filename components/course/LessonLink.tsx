import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';
import type { ColorToken } from '@/src/theme/colors';

interface LessonLinkProps {
  lessonId: string;
  color?: ColorToken;
}

export function LessonLink({ lessonId, color }: LessonLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { title } = useCatalog().getLesson(lessonId);
  return (
    <TextButton
      role="link"
      icon={BookOpen}
      color={color}
      label={t('content.lessonLink', { title })}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    />
  );
}
