import { omitFields } from '@/scripts/content/bundle/omitFields';
import { getSolutionCode } from '@/scripts/content/source/tasks';
import type { SourceBlanksTask, SourceTask } from '@/scripts/content/source/types';
import type { Task } from '@/src/content/taskTypes';
import { shuffleItems } from '@/src/domain/shuffle';

/** Several answers never lead in order. A single answer may, or index 0 could be ruled out. */
function shuffleTokens({ id, answers, distractors }: SourceBlanksTask): string[] {
  const tokens = shuffleItems([...answers, ...distractors], id);
  const startsWithAnswers = answers.every((answer, index) => tokens[index] === answer);
  return answers.length > 1 && startsWithAnswers ? tokens.toReversed() : tokens;
}

export function convertTask(task: SourceTask): Task {
  const solutionCode = getSolutionCode(task);
  switch (task.kind) {
    case 'blanks': {
      const fields = omitFields(task, ['location', 'distractors']);
      return { ...fields, solutionCode, tokens: shuffleTokens(task) };
    }
    case 'faultyLine': {
      const fields = omitFields(task, ['location', 'repair', 'distractors']);
      const repairs = shuffleItems([task.repair, ...task.distractors], task.id);
      return { ...fields, solutionCode, repairs, correctIndex: repairs.indexOf(task.repair) };
    }
    case 'prediction':
      return { ...omitFields(task, ['location']), solutionCode };
  }
}
