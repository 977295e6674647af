import {
  locateViolations,
  reportValues,
  type Location,
  type Problem,
} from '@/scripts/content/problems';
import { listRows, type SourceCheatSheet } from '@/scripts/content/source/cheatSheets';
import { getQuestionPools, listQuestions } from '@/scripts/content/source/questions';
import { SLUG_PATTERN } from '@/scripts/content/source/schemas';
import { listGuideTasks, listTasks } from '@/scripts/content/source/tasks';
import type { ContentSource } from '@/scripts/content/source/types';

/** Reports each record whose `field` has the same value as that of an earlier record. */
export function checkUniqueField<Entry extends { location: Location }>(
  records: Entry[],
  field: keyof Entry & string,
): Problem[] {
  return records.flatMap((record, index) => {
    const original = records.slice(0, index).find((other) => other[field] === record[field]);
    if (!original) return [];
    const reference = `${original.location.file} ${original.location.field}`.trim();
    const message = `Duplicate ${field} ${JSON.stringify(record[field])}; see ${reference}`;
    return [{ ...record.location, message }];
  });
}

function checkIds(records: { id: string; location: Location }[]): Problem[] {
  return [
    ...checkUniqueField(records, 'id'),
    ...records
      .filter(({ id }) => !SLUG_PATTERN.test(id))
      .map(({ id, location }) => ({ ...location, message: `Id "${id}" is not a kebab-case slug` })),
  ];
}

function checkOrders(records: { order: number; location: Location }[]): Problem[] {
  return checkUniqueField(records, 'order');
}

function checkTargets(
  location: Location,
  field: string,
  ids: string[],
  targets: { id: string }[],
): Problem[] {
  const unknownIds = ids.filter((id) => !targets.some((target) => target.id === id));
  return locateViolations(location, reportValues(unknownIds, field, 'Unknown id'));
}

function checkSheetReferences(sheet: SourceCheatSheet, targets: { id: string }[]): Problem[] {
  const rows = listRows(sheet);
  return [
    ...checkIds(sheet.sections.map(({ id }) => ({ id, location: sheet.location }))),
    ...checkIds(rows),
    ...rows.flatMap((row) => checkTargets(row.location, 'lessonId', [row.lessonId], targets)),
  ];
}

/** Checks that ids and orders are unique, and that each referenced lesson and module exists. */
export function checkReferences(source: ContentSource): Problem[] {
  const { modules, tests, projects, exercises, glossary, playgroundExamples, errorHints } = source;
  const questions = Object.values(getQuestionPools(source)).flat();
  // Their answers are stored under one `itemId` column.
  const gradedItems = [
    ...listQuestions(source),
    ...listTasks(source),
    ...listGuideTasks(source),
    ...exercises,
  ];
  const lessons = modules.flatMap((module) =>
    module.lessons.map(({ id }) => ({ id, location: module.location })),
  );
  const lessonsAndGuides = [...lessons, ...source.guides];
  return [
    // A guide's id is stored in the `lessonId` columns.
    ...checkIds(lessonsAndGuides),
    ...checkOrders(source.guides),
    ...source.cheatSheets.flatMap((sheet) => checkSheetReferences(sheet, lessonsAndGuides)),
    ...[modules, gradedItems, tests, projects].flatMap(checkIds),
    ...[glossary, playgroundExamples, errorHints].flatMap(checkIds),
    ...[modules, tests, projects].flatMap(checkOrders),
    ...[...questions, ...glossary, ...errorHints].flatMap(({ location, lessonId }) =>
      checkTargets(location, 'lessonId', [lessonId], lessons),
    ),
    ...tests.flatMap((test) => checkTargets(test.location, 'moduleIds', test.moduleIds, modules)),
    ...projects.flatMap(({ location, lessonIds, steps, extensions }) => [
      ...checkTargets(location, 'lessonIds', lessonIds, lessons),
      ...steps.flatMap((step, index) =>
        checkTargets(location, `steps[${index}].lessonIds`, step.lessonIds, lessons),
      ),
      ...extensions.flatMap((extension, index) =>
        checkTargets(location, `extensions[${index}].lessonIds`, extension.lessonIds, lessons),
      ),
    ]),
  ];
}
