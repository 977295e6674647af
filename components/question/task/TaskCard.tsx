import Bug from 'lucide-react-native/icons/bug';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Task } from '@/src/content/taskTypes';
import { t } from '@/src/i18n/i18n';
import { useFontScale } from '@/src/theme/useFontScale';

import { BlanksTaskBody } from './BlanksTaskBody';
import { FaultyLineTaskBody } from './FaultyLineTaskBody';
import { PredictionTaskBody } from './PredictionTaskBody';
import { ScrollTarget } from './ScrollTarget';
import type { TaskProps } from './taskAnswerState';

const KIND_ICONS = { blanks: TextCursorInput, faultyLine: Bug, prediction: Eye };

/** Reserved from the start, so that the badge causes no layout shift. */
const BADGE_HEIGHT = 24;

function TaskHeader({ task, isDone }: { task: Task; isDone: boolean }): ReactNode {
  const minHeight = BADGE_HEIGHT * useFontScale();
  return (
    <View className="gap-1 px-2.5">
      <View className="mb-1 flex-row items-center gap-2" style={{ minHeight }}>
        <Icon icon={KIND_ICONS[task.kind]} color="accent" size={18} />
        <Text role="heading" variant="overline" color="accent" isScaleLimited className="flex-1">
          {t(`tasks.kinds.${task.kind}`)}
        </Text>
        {isDone && <Badge label={t('tasks.done')} tone="primary" icon={Check} />}
      </View>
      <InlineMarkdown source={task.goal} variant="label" />
      {task.kind === 'blanks' && (
        <Text variant="caption">
          {t('tasks.blanks.instruction', { count: task.answers.length })}
        </Text>
      )}
      {task.kind === 'faultyLine' && (
        <Text variant="caption">{t('tasks.faultyLine.instruction')}</Text>
      )}
    </View>
  );
}

function TaskBody({ task, answerState }: TaskProps): ReactNode {
  switch (task.kind) {
    case 'blanks':
      return <BlanksTaskBody task={task} answerState={answerState} />;
    case 'faultyLine':
      return <FaultyLineTaskBody task={task} answerState={answerState} />;
    case 'prediction':
      return <PredictionTaskBody task={task} answerState={answerState} />;
  }
}

/** A task of any kind. Mount one for each task, because it holds the unsubmitted answer. */
export function TaskCard({ task, answerState }: TaskProps): ReactNode {
  const [retryCount, setRetryCount] = useState(0);

  function startRetry(): void {
    answerState.startRetry();
    setRetryCount(retryCount + 1);
  }

  return (
    <ScrollTarget key={retryCount} isActive={retryCount > 0}>
      <Card testID={task.id} className="gap-3 px-2 pb-2 pt-3.5">
        <TaskHeader task={task} isDone={answerState.isDone} />
        <TaskBody task={task} answerState={{ ...answerState, startRetry }} />
      </Card>
    </ScrollTarget>
  );
}
