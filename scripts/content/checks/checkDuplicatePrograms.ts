import { parser } from '@lezer/python';

import { checkUniqueField } from '@/scripts/content/checks/checkReferences';
import type { Problem } from '@/scripts/content/problems';
import { getCompletedCode } from '@/scripts/content/source/questions';
import { getSolutionCode } from '@/scripts/content/source/tasks';
import type { SourceExercise, SourceQuestion, SourceTask } from '@/scripts/content/source/types';

/** Returns the variable names of `code` in order, except those that it only calls, such as `len`. */
function listVariableNames(code: string): string[] {
  const names = new Set<string>();
  parser.parse(code).iterate({
    enter: ({ name, node, from, to }) => {
      if (name === 'VariableName' && node.parent?.name !== 'CallExpression') {
        names.add(code.slice(from, to));
      }
    },
  });
  return [...names];
}

/** Replaces each number with 0, and each variable name with its index. */
function normalizeProgram(code: string): string {
  const names = listVariableNames(code);
  return code
    .replace(/\b\d+(\.\d+)?/g, '0')
    .replace(/\w+/g, (word) => (names.includes(word) ? `$${names.indexOf(word)}` : word))
    .replace(/\n+/g, '\n');
}

/** Reports each task whose solution equals another task's or a question's, names and numbers aside. */
export function checkDuplicateTasks(tasks: SourceTask[], questions: SourceQuestion[]): Problem[] {
  const taskPrograms = tasks.map((task) => ({
    normalizedCode: normalizeProgram(getSolutionCode(task)),
    location: task.location,
  }));
  const questionPrograms = questions.map((question) => ({
    normalizedCode: normalizeProgram(getCompletedCode(question) ?? question.code ?? ''),
    location: question.location,
  }));
  // The map keeps one question for each normalizedCode, so only tasks are reported.
  const programsByCode = new Map(questionPrograms.map((entry) => [entry.normalizedCode, entry]));
  return checkUniqueField([...programsByCode.values(), ...taskPrograms], 'normalizedCode');
}

/** Reports each exercise whose solution equals an earlier one's, names and numbers aside. */
export function checkDuplicateSolutions(exercises: SourceExercise[]): Problem[] {
  const programs = exercises.map(({ solutionCode, location }) => ({
    normalizedCode: normalizeProgram(solutionCode),
    location,
  }));
  return checkUniqueField(programs, 'normalizedCode');
}
