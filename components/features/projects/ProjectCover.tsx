import type { ReactNode } from 'react';

import { CoverBanner } from '@/components/course/Cover';
import type { Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

/** The top of a `Card` that has no padding. */
export function ProjectCover({ project, title }: { project: Project; title: string }): ReactNode {
  const level = t(`common.difficulty.${project.level}`);
  return (
    <CoverBanner
      project={project}
      overline={t('projects.coverOverline', { level, count: project.steps.length })}
      title={title}
      // The radius is the card's, less its border.
      className="rounded-t-[27px]"
    />
  );
}
