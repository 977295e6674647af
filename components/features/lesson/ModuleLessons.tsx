import type { ReactNode } from 'react';

import { LessonRow } from '@/components/course/LessonRow';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Lesson } from '@/src/content/types';
import { useCatalog } from '@/src/services/useCatalog';

interface ModuleLessonsProps {
  currentLesson: Lesson;
  onOpenLesson: (lessonId: string) => void;
}

export function ModuleLessons({ currentLesson, onOpenLesson }: ModuleLessonsProps): ReactNode {
  const catalog = useCatalog();
  return (
    <>
      <SectionLabel label={catalog.getModule(currentLesson.moduleId).title} />
      <Card className="py-3">
        {catalog.getModuleLessons(currentLesson.moduleId).map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            isCurrent={lesson === currentLesson}
            onPress={() => onOpenLesson(lesson.id)}
          />
        ))}
      </Card>
    </>
  );
}
