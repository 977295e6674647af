import type { ReactNode } from 'react';

import { CONTENT_ICONS } from '@/assets/generated/contentIcons';
import { DIFFICULTY_TONES } from '@/components/course/difficultyTones';
import { IconTile } from '@/components/ui/IconTile';
import type { Project } from '@/src/content/types';

/** The icon of a project, in the colour of its level. */
export function ProjectIconTile({ project }: { project: Project }): ReactNode {
  const icon = CONTENT_ICONS[project.icon];
  if (!icon) throw new Error(`CONTENT_ICONS has no icon "${project.icon}"`);
  return <IconTile icon={icon} tone={DIFFICULTY_TONES[project.level]} />;
}
