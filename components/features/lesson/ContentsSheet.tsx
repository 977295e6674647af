import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LessonRow } from '@/components/course/LessonRow';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import { listHeadings } from '@/src/content/lessonSections';
import type { Lesson } from '@/src/content/types';
import { useCatalog } from '@/src/services/useCatalog';

interface ContentsSheetProps {
  lesson: Lesson;
  onSelectBlock: (blockIndex: number) => void;
  onOpenLesson: (lessonId: string) => void;
  onDismiss: () => void;
}

export function ContentsSheet({
  lesson,
  onSelectBlock,
  onOpenLesson,
  onDismiss,
}: ContentsSheetProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const headings = [
    { blockIndex: 0, text: t('learn.lesson.introduction') },
    ...listHeadings(lesson.blocks),
    {
      blockIndex: lesson.blocks.findIndex(
        (block) => block.type === 'text' && block.calloutType === 'recap',
      ),
      text: t('learn.lesson.callouts.recap'),
    },
  ];
  return (
    <Sheet title={t('learn.lesson.contents')} onDismiss={onDismiss}>
      <SheetScrollView>
        <SectionLabel label={t('learn.lesson.inThisLesson')} />
        <Card className="py-2">
          {headings.map(({ blockIndex, text }) => (
            <PressableScale
              key={blockIndex}
              pressedScale={0.98}
              onPress={() => {
                onDismiss();
                onSelectBlock(blockIndex);
              }}
            >
              <View className="min-h-11 flex-row items-center gap-3 py-1 pl-1.5">
                <View className="h-1.5 w-1.5 rounded-full bg-primary-graphic" />
                <InlineMarkdown source={text} variant="label" font="medium" className="flex-1" />
              </View>
            </PressableScale>
          ))}
        </Card>
        <SectionLabel label={catalog.getModule(lesson.moduleId).title} />
        <Card className="py-3">
          {catalog.getModuleLessons(lesson.moduleId).map((moduleLesson) => (
            <LessonRow
              key={moduleLesson.id}
              lesson={moduleLesson}
              isCurrent={moduleLesson === lesson}
              onPress={() => {
                onDismiss();
                onOpenLesson(moduleLesson.id);
              }}
            />
          ))}
        </Card>
      </SheetScrollView>
    </Sheet>
  );
}
