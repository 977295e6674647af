import {
  checkCondition,
  locateViolations,
  type Location,
  type Problem,
} from '@/scripts/content/problems';
import { listQuestions } from '@/scripts/content/source/questions';
import { SLUG_PATTERN } from '@/scripts/content/source/schemas';
import { listTasks } from '@/scripts/content/source/tasks';
import type { ContentSource } from '@/scripts/content/source/types';

/** Reports each record whose key an earlier record has. */
export function checkUniqueKeys<Entry extends { location: Location }>(
  records: Entry[],
  getKey: (record: Entry) => string | number,
  describeDuplicate: (record: Entry) => string,
): Problem[] {
  const locationsByKey = new Map<string | number, Location>();
  return records.flatMap((record) => {
    const key = getKey(record);
    const firstLocation = locationsByKey.get(key);
    locationsByKey.set(key, firstLocation ?? record.location);
    if (!firstLocation) return [];
    const message =
      `${describeDuplicate(record)}; see ${firstLocation.file} ${firstLocation.field}`.trim();
    return [{ ...record.location, message }];
  });
}

function checkIds(records: { id: string; location: Location }[]): Problem[] {
  return [
    ...checkUniqueKeys(
      records,
      ({ id }) => id,
      ({ id }) => `Duplicate id "${id}"`,
    ),
    ...records
      .filter(({ id }) => !SLUG_PATTERN.test(id))
      .map(({ id, location }) => ({ ...location, message: `Id "${id}" is not a kebab-case slug` })),
  ];
}

function checkOrders(records: { order: number; location: Location }[]): Problem[] {
  return checkUniqueKeys(
    records,
    ({ order }) => order,
    ({ order }) => `Duplicate order ${order}`,
  );
}

function checkTargets(
  location: Location,
  field: string,
  ids: string[],
  targets: { id: string }[],
): Problem[] {
  const violations = ids.flatMap((id) =>
    checkCondition(
      targets.some((target) => target.id === id),
      field,
      `Unknown id "${id}"`,
    ),
  );
  return locateViolations(location, violations);
}

/** Checks that ids and orders are unique, and that each referenced lesson and module exists. */
export function checkReferences(source: ContentSource): Problem[] {
  const { modules, tests, projects, exercises, glossary, playgroundExamples, errorHints } = source;
  const questions = listQuestions(source);
  // Their answers are stored under one `itemId` column.
  const gradedItems = [...questions, ...listTasks(source), ...exercises];
  const lessons = modules.flatMap((module) =>
    module.lessons.map(({ id }) => ({ id, location: module.location })),
  );
  return [
    ...[modules, lessons, gradedItems, tests, projects].flatMap(checkIds),
    ...[glossary, playgroundExamples, errorHints].flatMap(checkIds),
    ...[modules, tests, projects].flatMap(checkOrders),
    ...[...questions, ...glossary, ...errorHints].flatMap(({ location, lessonId }) =>
      checkTargets(location, 'lessonId', [lessonId], lessons),
    ),
    ...tests.flatMap((test) => checkTargets(test.location, 'moduleIds', test.moduleIds, modules)),
    ...projects.flatMap(({ location, lessonIds, steps }) => [
      ...checkTargets(location, 'lessonIds', lessonIds, lessons),
      ...steps.flatMap((step, index) =>
        checkTargets(location, `steps[${index}].lessonIds`, step.lessonIds, lessons),
      ),
    ]),
  ];
}
