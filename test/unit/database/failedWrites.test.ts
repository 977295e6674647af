import { sql } from 'drizzle-orm';

import { learner } from '@/dev/scenarios/learner';
import { seedAttemptInProgress } from '@/dev/scenarios/tests';
import { insertAnswerEvents, recordPracticeAnswer } from '@/src/database/repositories/answerEvents';
import { recordDailyAnswer } from '@/src/database/repositories/dailyEntries';
import { markExerciseSolved, saveExerciseWork } from '@/src/database/repositories/exerciseProgress';
import { recordExerciseAnswer, recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import {
  recordLessonOpened,
  saveScrollPosition,
  setLessonCompletion,
} from '@/src/database/repositories/lessonProgress';
import { recordPlacementAnswer } from '@/src/database/repositories/placements';
import { deleteProgramFile, replaceProgramFiles } from '@/src/database/repositories/programFiles';
import {
  deleteProgram,
  duplicateProgram,
  renameProgram,
  restoreProgram,
} from '@/src/database/repositories/programList';
import {
  saveProgram,
  saveTabProgram,
  selectTabProgram,
} from '@/src/database/repositories/programs';
import { setThumbnail } from '@/src/database/repositories/programThumbnails';
import { addVersion } from '@/src/database/repositories/programVersions';
import { ensureProjectProgram } from '@/src/database/repositories/projectPrograms';
import { adjustCodeFontSize, updateSettings } from '@/src/database/repositories/settings';
import {
  deleteAttempt,
  openAttempt,
  saveAnswer,
  saveCurrentIndex,
  submitAttempt,
} from '@/src/database/repositories/testAttempts';
import { resetProgress } from '@/src/database/resetProgress';
import { getStorageFailureReason } from '@/src/database/storageFailure';
import { createQuestionEvent } from '@/src/domain/answerEvents';
import { createSqlJsDriver, type SqlJsDriver } from '@/test/support/sqlJsDriver';
import { catalog, openTestDatabase, readAllTables } from '@/test/support/testDatabase';

const now = new Date(2027, 0, 8, 12);
const attemptId = 'in-progress-first-steps';
const lessonId = 'first-program';
const question = { id: 'question', lessonId, correctIndex: 0 };
const version = { kind: 'edit', code: 'old = 1', createdAt: now };
const files = [{ path: 'new.txt', base64: 'YQ==' }];
const program = { id: 'program-1', code: 'x = 1', stdin: '', versions: [version] };
const deletedProgram = {
  program: { id: 'deleted', name: 'Dice', code: 'roll()', stdin: '', updatedAt: now },
  versions: [version],
  files,
  wasOpen: true,
};
const work = {
  exerciseId: 'new',
  mode: 'editor',
  code: '',
  orderedLines: [],
  revealedHintCount: 0,
};

/** Each repository function that writes, with arguments that change the seeded database. */
const WRITES = [
  [recordLessonOpened, lessonId, now],
  [setLessonCompletion, { lessonId: 'new', completed: true }, now],
  [saveScrollPosition, { lessonId, blockIndex: 4, scrollOffset: -20 }],
  [openAttempt, { test: catalog.getTest('numbers-and-strings'), newAttemptId: 'new' }, now],
  [
    openAttempt,
    {
      test: { ...catalog.getTest('numbers-and-strings'), id: 'first-steps' },
      newAttemptId: 'unused',
    },
    now,
  ],
  [saveAnswer, { attemptId: 'in-progress-conditions-and-loops', questionIndex: 9, chosenIndex: 1 }],
  [saveCurrentIndex, { attemptId, questionIndex: 3 }],
  [submitAttempt, { attemptId, findQuestion: catalog.findQuestion }, now],
  [deleteAttempt, attemptId],
  [deleteAttempt, 'attempt-1'],
  [
    recordPlacementAnswer,
    { placement: { id: 2, answers: [], level: 1 }, answer: { question, chosenIndex: null } },
    now,
  ],
  [recordDailyAnswer, { date: '2027-01-08', question, chosenIndex: 1 }, now],
  [
    recordPracticeAnswer,
    { source: 'review', itemId: 'question', lessonId, response: 1, isCorrect: false },
    now,
  ],
  [
    recordItemAnswer,
    { source: 'check', itemId: 'question', lessonId: 'lesson', response: 1, isCorrect: false },
    now,
  ],
  [
    recordExerciseAnswer,
    { exercise: { id: 'new', lessonId, kind: 'lesson' }, work, isCorrect: true },
    now,
  ],
  [insertAnswerEvents, [createQuestionEvent('check', { question, chosenIndex: 0 }, now)]],
  [saveProgram, program, now],
  [saveTabProgram, program, now],
  [ensureProjectProgram, { id: 'quiz', title: 'Quiz', starterCode: 'ask()' }, now],
  [selectTabProgram, { programId: program.id }],
  [renameProgram, { programId: program.id, name: 'Dice' }],
  [duplicateProgram, { programId: 'program-0', copyId: 'copy', name: 'Copy' }, now],
  [deleteProgram, { programId: 'program-0', replacementId: 'new' }],
  [restoreProgram, deletedProgram],
  [setThumbnail, { programId: 'program-2', thumbnail: null }],
  [addVersion, 'program/program-0', version, now],
  [replaceProgramFiles, { programId: 'program-0', files }],
  [deleteProgramFile, { programId: 'program-0', path: 'scores.txt' }],
  [saveExerciseWork, { ...work, versions: [version] }, now],
  [markExerciseSolved, work, now],
  [updateSettings, { theme: 'dark' }],
  [adjustCodeFontSize, 1],
  [resetProgress],
].map(([write, ...inputs]) => ({ name: write.name, write, inputs }));

const FAILURE_MODES = [
  { mode: 'the statement alone fails', failureCount: 1, hasAutomaticRollback: false },
  { mode: 'SQLite rolls back by itself', failureCount: 1, hasAutomaticRollback: true },
  { mode: 'the ROLLBACK fails too', failureCount: 2, hasAutomaticRollback: false },
];

let seededFileBytes: Uint8Array;

function openSeededDatabase() {
  const driver = createSqlJsDriver();
  // sql.js writes into the array that it is given.
  driver.fileBytes = seededFileBytes.slice();
  return openTestDatabase(driver);
}

/** Comparing two strings is much faster than `toEqual` on every row. */
async function serializeTables(reader) {
  return JSON.stringify(await readAllTables(reader), null, 1);
}

async function recordStatements(driver: SqlJsDriver, operation: () => Promise<unknown>) {
  const statementSpy = jest.spyOn(driver, 'shouldFail');
  await operation();
  return statementSpy.mock.calls.flat();
}

beforeAll(async () => {
  const services = { catalog, clock: { getNow: () => now } };
  const progress = { testId: 'first-steps', score: 18, answeredCount: 20, currentIndex: 19 };
  const database = await openTestDatabase();
  await database.write(learner.seedDatabase, services);
  await database.write(seedAttemptInProgress, services, progress);
  await database.close();
  seededFileBytes = database.driver.fileBytes;
});

describe.each(FAILURE_MODES)('a failure at each statement, when $mode', (failureMode) => {
  // A failed ROLLBACK is logged.
  beforeAll(() => void jest.spyOn(console, 'error').mockImplementation());

  function injectFailure(driver: SqlJsDriver, failureIndex: number) {
    let statementCount = 0;
    driver.hasAutomaticRollback = failureMode.hasAutomaticRollback;
    driver.shouldFail = () => {
      const offset = statementCount++ - failureIndex;
      return offset >= 0 && offset < failureMode.failureCount;
    };
  }

  it.each(WRITES)('keeps the old state and allows a retry of $name', async ({ write, inputs }) => {
    const reference = await openSeededDatabase();
    const oldState = await reference.read(serializeTables);
    const statements = await recordStatements(reference.driver, () =>
      reference.write(write, ...inputs),
    );
    const newState = await reference.read(serializeTables);
    await reference.close();
    expect(newState).not.toBe(oldState);
    expect([statements[0], statements.at(-1)]).toEqual(['begin', 'commit']);

    for (const failureIndex of statements.keys()) {
      const database = await openSeededDatabase();
      injectFailure(database.driver, failureIndex);

      expect(await database.write(write, ...inputs).catch(getStorageFailureReason)).toBe(
        'diskFull',
      );
      expect(await database.read(serializeTables)).toBe(oldState);

      await database.write(write, ...inputs);
      await database.reopen();
      expect(await database.read(serializeTables)).toBe(newState);
      await database.close();
    }
  });

  it('allows a retry of the migrations', async () => {
    const referenceDriver = createSqlJsDriver();
    const statements = await recordStatements(referenceDriver, () =>
      openTestDatabase(referenceDriver),
    );
    const emptyState = await (await openTestDatabase()).read(serializeTables);

    for (let index = statements.indexOf('begin'); index < statements.length; index++) {
      const driver = createSqlJsDriver();
      injectFailure(driver, index);

      expect(await openTestDatabase(driver).catch(getStorageFailureReason)).toBe('diskFull');

      const database = await openTestDatabase(driver);
      expect(await database.read(serializeTables)).toBe(emptyState);
      await database.close();
    }
  });
});

it('keeps the old program when SQLite itself runs out of pages', async () => {
  const database = await openSeededDatabase();
  const oldState = await database.read(serializeTables);
  // SQLite raises a max_page_count below the file's size to that size.
  await database.read((reader) => reader.values(sql`PRAGMA max_page_count = 1`));
  const longProgram = { ...program, code: 'x'.repeat(50_000) };

  const reason = await database.write(saveProgram, longProgram, now).catch(getStorageFailureReason);

  expect(reason).toBe('diskFull');
  expect(await database.read(serializeTables)).toBe(oldState);
});
