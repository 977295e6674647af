import { sql } from 'drizzle-orm';

import { learner } from '@/dev/scenarios/learner';
import { seedAttemptInProgress } from '@/dev/scenarios/tests';
import { saveProgram } from '@/src/database/repositories/programs';
import { getStorageFailureReason } from '@/src/database/storageFailure';
import { createFixtureDriver } from '@/test/support/fixtureDriver';
import { createSqlJsDriver, type SqlJsDriver } from '@/test/support/sqlJsDriver';
import { catalog, listSchemaNames, openTestDatabase } from '@/test/support/testDatabase';

import { listWriteNames } from './repositoryWrites';
import { now, program, WRITES } from './writeCases';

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
  const lines: string[] = [];
  for (const tableName of await listSchemaNames(reader, 'table')) {
    const rows = await reader.values(sql`SELECT * FROM ${sql.identifier(tableName)}`);
    lines.push(`${tableName} ${JSON.stringify(rows)}`);
  }
  return lines.join('\n');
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

it('has a case for every write that a repository exports', () => {
  const listedNames = WRITES.map(({ name }) => name);

  expect(listWriteNames().filter((name) => !listedNames.includes(name))).toEqual([]);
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

it('keeps the released data when any statement of its migration fails', async () => {
  const referenceDriver = await createFixtureDriver('version-2.sql');
  const statementSpy = jest.spyOn(referenceDriver, 'shouldFail');
  const reference = await openTestDatabase(referenceDriver);
  const statements = statementSpy.mock.calls.flat();
  const driver = await createFixtureDriver('version-2.sql');

  for (const failingStatement of statements) {
    driver.shouldFail = (statement) => statement === failingStatement;
    await expect(openTestDatabase(driver)).rejects.toThrow();
  }
  driver.shouldFail = () => false;

  const database = await openTestDatabase(driver);
  expect(await database.read(serializeTables)).toBe(await reference.read(serializeTables));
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
