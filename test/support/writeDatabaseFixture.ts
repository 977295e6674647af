import { sql } from 'drizzle-orm';
import { writeFile } from 'node:fs/promises';

import migrations from '@/assets/generated/migrations.json';
import { learner } from '@/dev/scenarios/learner';
import type { Reader } from '@/src/database/database';

import { FIXTURE_DIRECTORY } from './fixtureDriver';
import { catalog, openTestDatabase, readAllTables } from './testDatabase';

function formatSqlLiteral(value: unknown) {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value ?? 'NULL');
}

async function listCreateStatements(reader: Reader, type: 'table' | 'index' | 'trigger') {
  const rows = await reader.values<[string]>(
    sql`SELECT sql FROM sqlite_schema WHERE type = ${type} AND sql IS NOT NULL`,
  );
  return rows.flat();
}

async function dumpDatabase(reader: Reader) {
  const insertions = Object.entries(await readAllTables(reader)).flatMap(([tableName, rows]) =>
    rows
      .map((row) => Object.values(row).map(formatSqlLiteral).join(', '))
      .map((values) => `INSERT INTO ${tableName} VALUES (${values})`),
  );
  const statements = [
    `PRAGMA user_version = ${migrations.length}`,
    ...(await listCreateStatements(reader, 'table')),
    ...(await listCreateStatements(reader, 'index')),
    ...insertions,
    // Triggers come last, so that the insertions do not fire them.
    ...(await listCreateStatements(reader, 'trigger')),
  ];
  return statements.map((statement) => `${statement};\n`).join('');
}

/** Dumps the `learner` scenario in the current schema. Fails if that version has a fixture. */
async function writeDatabaseFixture() {
  const database = await openTestDatabase();
  await database.write(learner.seedDatabase, {
    catalog,
    clock: { getNow: () => new Date(2027, 0, 8, 12) },
  });
  const outputPath = `${FIXTURE_DIRECTORY}/version-${migrations.length}.sql`;
  await writeFile(outputPath, await database.read(dumpDatabase), { flag: 'wx' });
}

void writeDatabaseFixture();
