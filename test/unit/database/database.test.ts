import { sql } from 'drizzle-orm';

import { createDatabase, type Database, type Transaction } from '@/src/database/database';
import { migrateDatabase } from '@/src/database/migrateDatabase';
import { createSqlJsDriver } from '@/test/support/sqlJsDriver';

const CREATE_TABLE = ['CREATE TABLE items (name TEXT)'];

async function createItemsDatabase(driver = createSqlJsDriver()) {
  const database = createDatabase(await driver.openConnection());
  await migrateDatabase(database, [CREATE_TABLE]);
  return database;
}

function listItems(database: Database) {
  return database.runQuery((reader) => reader.values(sql`SELECT name FROM items`));
}

function insertItem(transaction: Transaction, name: string) {
  return transaction.run(sql`INSERT INTO items VALUES (${name})`);
}

async function insertItemAndFail(transaction: Transaction) {
  await insertItem(transaction, 'uncommitted');
  throw new Error('write failed');
}

// A failed ROLLBACK is logged.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation());

describe('createDatabase', () => {
  it('commits a transaction that overlaps a failing one', async () => {
    const database = await createItemsDatabase();

    await Promise.allSettled([
      database.runTransaction(insertItemAndFail),
      database.runTransaction((transaction) => insertItem(transaction, 'committed')),
    ]);

    expect(await listItems(database)).toEqual([['committed']]);
  });

  it('rejects a query while a failed transaction cannot be rolled back', async () => {
    const driver = createSqlJsDriver();
    const database = await createItemsDatabase(driver);
    driver.shouldFail = (statement) => statement === 'rollback';

    await expect(database.runTransaction(insertItemAndFail)).rejects.toThrow('write failed');

    await expect(listItems(database)).rejects.toThrow('disk is full');
  });

  it('closes the connection while a failed transaction cannot be rolled back', async () => {
    const driver = createSqlJsDriver();
    const connection = await driver.openConnection();
    const closeSpy = jest.spyOn(connection, 'close');
    const database = createDatabase(connection);
    driver.shouldFail = (statement) => statement !== 'begin';
    await expect(database.runTransaction(async () => {})).rejects.toThrow();

    await database.close();

    expect(closeSpy).toHaveBeenCalledTimes(1);
  });

  it('hides uncommitted rows from a concurrent query', async () => {
    const database = await createItemsDatabase();

    const [, query] = await Promise.allSettled([
      database.runTransaction(insertItemAndFail),
      listItems(database),
    ]);

    expect(query).toEqual({ status: 'fulfilled', value: [] });
  });
});

describe('migrateDatabase', () => {
  it('applies each migration once', async () => {
    const database = await createItemsDatabase();
    const migrations = [CREATE_TABLE, ["INSERT INTO items VALUES ('migrated')"]];

    await migrateDatabase(database, migrations);
    await migrateDatabase(database, migrations);

    expect(await listItems(database)).toEqual([['migrated']]);
  });

  it('rolls back a migration that fails', async () => {
    const database = await createItemsDatabase();
    await database.runTransaction((transaction) => insertItem(transaction, 'existing'));

    const migration = migrateDatabase(database, [CREATE_TABLE, ['DELETE FROM items', 'INVALID']]);

    await expect(migration).rejects.toThrow();
    expect(await listItems(database)).toEqual([['existing']]);
  });

  it('rejects a schema from a newer app version', async () => {
    const database = await createItemsDatabase();

    await expect(migrateDatabase(database, [])).rejects.toThrow(
      'Schema version 1 is newer than the supported version 0',
    );
  });
});
