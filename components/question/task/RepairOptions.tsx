import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeCode } from '@/components/code/describeCode';
import { revealOuterWhitespace } from '@/components/code/whitespace';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { FaultyLineTask } from '@/src/content/taskTypes';
import { t } from '@/src/i18n/i18n';

import { QuestionOption } from '../QuestionOption';
import { ScrollTarget } from './ScrollTarget';

interface RepairOptionsProps {
  task: FaultyLineTask;
  chosenRepair: string | undefined;
  /** True once chosenRepair has been graded as incorrect. */
  isRejected: boolean;
  /** False when the options return with a stored answer. They then neither scroll nor announce. */
  isNew: boolean;
  onChoose: (repair: string) => void;
}

/** Returns the repairs, without their indentation if none of them changes it. */
function trimRepairs({ code, lineNumber, repairs }: FaultyLineTask): string[] {
  const indentationWidth = code.split('\n')[lineNumber - 1]?.search(/\S/);
  const isIndentationKept = repairs.every((repair) => repair.search(/\S/) === indentationWidth);
  return isIndentationKept ? repairs.map((repair) => repair.trim()) : repairs;
}

export function RepairOptions({
  task,
  chosenRepair,
  isRejected,
  isNew,
  onChoose,
}: RepairOptionsProps): ReactNode {
  const prompt = t('tasks.faultyLine.chooseRepair', { lineNumber: task.lineNumber });
  const texts = trimRepairs(task);
  const options = texts.map(revealOuterWhitespace);
  useAnnouncement(isNew ? prompt : undefined);

  return (
    <ScrollTarget isActive={isNew} className="gap-2.5">
      <Text role="heading" variant="label" className="px-2.5">
        {prompt}
      </Text>
      <View role="radiogroup" aria-label={t('content.question.options')} className="gap-2">
        {task.repairs.map((repair, index) => (
          <QuestionOption
            key={index}
            question={{ options, optionFormat: 'code', correctIndex: task.correctIndex }}
            index={index}
            accessibleText={describeCode(texts[index] ?? '')}
            isChosen={repair === chosenRepair}
            isRevealed={repair === chosenRepair && isRejected}
            hasCaption={false}
            onPress={() => onChoose(repair)}
          />
        ))}
      </View>
    </ScrollTarget>
  );
}
