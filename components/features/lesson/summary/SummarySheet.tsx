import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TestOffer } from '@/components/course/TestOffer';
import { ContinueButton } from '@/components/lesson/ContinueButton';
import { Button } from '@/components/ui/Button';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import type { Lesson } from '@/src/content/types';
import type { LessonActivity } from '@/src/domain/lessonActivities';
import { findReadyTest } from '@/src/domain/testStatus';
import { t } from '@/src/i18n/i18n';
import type { SummaryMode } from '@/src/navigation/routes';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

import type { CompletionController } from '../useLessonCompletion';
import { ChallengeOffer } from './ChallengeOffer';
import { SkippedActivitiesRow } from './SkippedActivitiesRow';
import { SummaryHeading } from './SummaryHeading';
import { SummaryStatistics } from './SummaryStatistics';

interface SummarySheetProps {
  mode: SummaryMode;
  lesson: Lesson;
  activities: LessonActivity[];
  completion: CompletionController;
  onSelectBlock: (blockIndex: number) => void;
  onOpenLesson: (lessonId: string) => void;
  onDismiss: () => void;
}

export function SummarySheet({
  mode,
  lesson,
  activities,
  completion: { acceptOffer, openNextLesson },
  onSelectBlock,
  onOpenLesson,
  onDismiss,
}: SummarySheetProps): ReactNode {
  const { tests, getModule } = useCatalog();
  const { remainingLessons } = useCourseProgress();
  const level = useLearnerLevel();
  const module = getModule(lesson.moduleId);
  const remainingCount = remainingLessons.filter(({ moduleId }) => moduleId === module.id).length;
  const isOffer = mode === 'offer';
  const isModuleComplete = remainingCount === 0;
  const isCourseComplete = remainingLessons.length === 0;
  const test = isCourseComplete ? tests.at(-1) : findReadyTest(tests, module.id, level);

  return (
    <Sheet hasConfetti={mode === 'completion' && isModuleComplete} onDismiss={onDismiss}>
      <SheetScrollView>
        <SummaryHeading
          module={module}
          remainingCount={remainingCount}
          isOffer={isOffer}
          isCourseComplete={isCourseComplete}
        />
        <SummaryStatistics activities={activities} hasLessonCount={!isOffer} />
        {isModuleComplete && test && <TestOffer test={test} onOpen={onDismiss} />}
        <SkippedActivitiesRow
          activities={activities}
          onOpen={onDismiss}
          onSelectBlock={onSelectBlock}
        />
        {!isOffer && <ChallengeOffer lessonId={lesson.id} onOpen={onDismiss} />}
      </SheetScrollView>
      <View className="gap-1 px-5 pb-3 pt-2">
        {isOffer ? (
          <>
            <Button label={t('learn.summary.acceptOffer')} icon={Check} onPress={acceptOffer} />
            <Button
              variant="ghost"
              label={t('learn.summary.declineOffer')}
              onPress={openNextLesson}
            />
          </>
        ) : (
          <ContinueButton
            nextLesson={level.nextLesson}
            onOpenLesson={onOpenLesson}
            onLeave={onDismiss}
          />
        )}
      </View>
    </Sheet>
  );
}
