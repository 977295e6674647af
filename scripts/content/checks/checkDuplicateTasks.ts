import { parser } from '@lezer/python';

import { checkUniqueKeys } from '@/scripts/content/checks/checkReferences';
import type { Problem } from '@/scripts/content/problems';
import { getCompletedCode } from '@/scripts/content/source/questions';
import { getSolutionCode } from '@/scripts/content/source/tasks';
import type { SourceQuestion, SourceTask } from '@/scripts/content/source/types';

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
  // The map keeps one question for each key, so only tasks are reported.
  const questionLocations = new Map(
    questions.map((question) => [
      normalizeProgram(getCompletedCode(question) ?? question.code ?? ''),
      question.location,
    ]),
  );
  const programs = [
    ...[...questionLocations].map(([key, location]) => ({ key, location })),
    ...tasks.map((task) => ({
      key: normalizeProgram(getSolutionCode(task)),
      location: task.location,
    })),
  ];
  return checkUniqueKeys(
    programs,
    ({ key }) => key,
    () => 'Duplicates another task or a question, or differs only in its names and numbers',
  );
}
