import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { LessonSection } from '@/src/content/lessonSections';

import { LessonBlock } from './LessonBlock';

const CALLOUT_STYLES = {
  why: { icon: Lightbulb, tone: 'info' },
  mistake: { icon: TriangleAlert, tone: 'warning' },
  recap: { icon: ListChecks, tone: 'primary' },
} as const;

/** Memoised, because every saved scroll position or completion re-renders the screen. */
export const LessonSectionView = memo(function LessonSectionView({
  section,
}: {
  section: LessonSection;
}): ReactNode {
  const { t } = useTranslation();
  const blocks = section.blocks.map((block, index) => <LessonBlock key={index} block={block} />);
  if (!section.calloutType) return blocks;
  return (
    <Callout
      title={t(`learn.lesson.callouts.${section.calloutType}`)}
      {...CALLOUT_STYLES[section.calloutType]}
    >
      {blocks}
    </Callout>
  );
});
