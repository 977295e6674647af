import type { ReactNode } from 'react';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCatalog } from '@/src/services/useCatalog';

/** Names the module, because the title of a lesson can reveal the answer. */
export function TopicLabel({
  lessonId,
  trailing,
}: {
  lessonId: string;
  trailing?: ReactNode;
}): ReactNode {
  const catalog = useCatalog();
  const module = catalog.getModule(catalog.getLesson(lessonId).moduleId);
  return <SectionLabel label={module.title} trailing={trailing} />;
}
