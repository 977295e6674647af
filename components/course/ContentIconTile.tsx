import type { ReactNode } from 'react';

import { CONTENT_ICONS } from '@/assets/generated/contentIcons';
import { IconTile } from '@/components/ui/IconTile';
import type { Project } from '@/src/content/types';

import { DIFFICULTY_TONES } from './difficultyTones';

/** The icon of a project, in the colour of its level. */
export function ContentIconTile({ item }: { item: Project }): ReactNode {
  const icon = CONTENT_ICONS[item.icon];
  if (!icon) throw new Error(`CONTENT_ICONS has no icon "${item.icon}"`);
  return <IconTile icon={icon} tone={DIFFICULTY_TONES[item.level]} />;
}
