import { hashText } from '@/scripts/content/bundle/hashText';
import { getSolutionCode } from '@/scripts/content/source/tasks';
import type { SourceBlanksTask, SourceTask } from '@/scripts/content/source/types';
import type { Task } from '@/src/content/taskTypes';

function shuffleItems(items: string[], seed: string): string[] {
  return items
    .map((item, index) => ({ item, rank: parseInt(hashText(`${seed} ${index}`), 16) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

/** Several answers never lead in order. A single answer may, or index 0 could be ruled out. */
function shuffleTokens({ id, answers, distractors }: SourceBlanksTask): string[] {
  const tokens = shuffleItems([...answers, ...distractors], id);
  const startsWithAnswers = answers.every((answer, index) => tokens[index] === answer);
  return answers.length > 1 && startsWithAnswers ? tokens.toReversed() : tokens;
}

export function convertTask(task: SourceTask): Task {
  const { id, lessonId, goal, code, stdin, expectedOutput, hint, explanation } = task;
  const solutionCode = getSolutionCode(task);
  const fields = {
    id,
    lessonId,
    goal,
    code,
    solutionCode,
    stdin,
    expectedOutput,
    hint,
    explanation,
  };
  switch (task.kind) {
    case 'blanks':
      return { ...fields, kind: task.kind, tokens: shuffleTokens(task), answers: task.answers };
    case 'faultyLine': {
      const { kind, lineNumber, actualOutput, actualError } = task;
      const repairs = shuffleItems([task.repair, ...task.distractors], id);
      const correctIndex = repairs.indexOf(task.repair);
      return { ...fields, kind, lineNumber, repairs, correctIndex, actualOutput, actualError };
    }
    case 'prediction':
      return { ...fields, kind: task.kind };
  }
}
