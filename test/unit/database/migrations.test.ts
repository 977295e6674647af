import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { sql } from 'drizzle-orm';
import { readdirSync } from 'node:fs';

import { createDatabase, type Reader } from '@/src/database/database';
import { migrateDatabase } from '@/src/database/migrateDatabase';
import { createSqlJsDriver } from '@/test/support/sqlJsDriver';
import { listSchemaNames, openTestDatabase } from '@/test/support/testDatabase';

async function generateSchemaStatements() {
  const modules = readdirSync('src/database/schema').map((fileName) =>
    jest.requireActual(`@/src/database/schema/${fileName}`),
  );
  return generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson(Object.assign({}, ...modules), undefined, 'snake_case'),
  );
}

/** Ignores quoting and the order of a table's columns, both of which ALTER TABLE changes. */
async function listDefinitions(reader: Reader) {
  const rows = await reader.values<[string, string, string]>(sql`
    SELECT type, name, sql FROM sqlite_schema
    WHERE type IN ('table', 'index') AND sql IS NOT NULL ORDER BY name
  `);
  return rows.map(([type, name, statement]) => {
    const definition = statement.replace(/[`"]/g, '');
    if (type === 'index') return definition;
    const clauses = definition.slice(definition.indexOf('(') + 1, -1).split(',');
    return { name, clauses: clauses.map((clause) => clause.trim()).sort() };
  });
}

describe('the migrations', () => {
  it('create the tables, constraints and indexes of the schema files', async () => {
    const expectedDatabase = createDatabase(await createSqlJsDriver().openConnection());
    await migrateDatabase(expectedDatabase, [await generateSchemaStatements()]);

    const database = await openTestDatabase();

    expect(await database.read(listDefinitions)).toEqual(
      await expectedDatabase.runQuery(listDefinitions),
    );
  });

  it('preserve every trigger', async () => {
    const database = await openTestDatabase();

    expect(await database.read(listSchemaNames, 'trigger')).toEqual(['test_attempts_immutable']);
  });
});
