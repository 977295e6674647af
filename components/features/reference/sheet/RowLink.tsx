import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { LessonLink } from '@/components/course/LessonLink';
import { TextButton } from '@/components/ui/TextButton';
import type { CheatSheetRow } from '@/src/content/cheatSheetTypes';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { findTermBlockIndex } from '@/src/search/findTermBlockIndex';
import { useCatalog } from '@/src/services/useCatalog';

/** The first function or method that is called, other than `print`. */
const CALLEE_PATTERN = /\b(?!print\b)\w+(?=\()/;

/** Opens the lesson or guide that teaches the row, as a look-up. */
export function RowLink({ row: { id, code, lessonId } }: { row: CheatSheetRow }): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const lesson = catalog.findLesson(lessonId);

  if (lesson) {
    const callee = CALLEE_PATTERN.exec(code)?.[0];
    const blockIndex = callee === undefined ? undefined : findTermBlockIndex(lesson.blocks, callee);
    return <LessonLink lessonId={lessonId} blockIndex={blockIndex} />;
  }

  const { title, blocks } = catalog.getGuide(lessonId);
  return (
    <TextButton
      role="link"
      icon={BookOpen}
      label={t('reference.sheet.guideLink', { title })}
      onPress={() =>
        navigation.navigate('Guide', {
          guideId: lessonId,
          blockIndex: findTermBlockIndex(blocks, id) ?? 0,
        })
      }
    />
  );
}
