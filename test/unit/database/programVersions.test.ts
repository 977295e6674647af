import { addVersion, listVersions } from '@/src/database/repositories/programVersions';
import type { VersionKind } from '@/src/editor/versions';
import { openTestDatabase, type TestDatabase } from '@/test/support/testDatabase';

const FORTY_CODES = Array.from({ length: 40 }, (_, index) => `x = ${index}`);

let database: TestDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function addVersions(kind: VersionKind, codes: string[], documentKey = 'program/a') {
  for (const code of codes)
    await database.write(addVersion, documentKey, { kind, code }, new Date(0));
}

async function listCodes() {
  return (await database.read(listVersions, 'program/a')).map(({ code }) => code);
}

describe('addVersion', () => {
  it.each([
    ['edit', 30],
    ['run', 20],
  ] as const)('keeps the newest %s versions, up to %i', async (kind, expectedCount) => {
    await addVersions(kind, FORTY_CODES);

    const codes = await listCodes();
    expect([codes[0], codes.length]).toEqual(['x = 39', expectedCount]);
  });

  it.each([
    ['edit', 'run'],
    ['run', 'edit'],
  ] as const)('keeps text added as %s and then as %s through 40 runs', async (first, second) => {
    await addVersions(first, ['deleted']);
    await addVersions(second, ['deleted']);

    await addVersions('run', FORTY_CODES);

    expect(await listCodes()).toContain('deleted');
  });

  it('moves repeated text to the front', async () => {
    await addVersions('run', ['a', 'b', 'a']);

    expect(await listCodes()).toEqual(['a', 'b']);
  });

  it('evicts nothing from another document', async () => {
    await addVersions('run', ['x = 0']);

    await addVersions('run', FORTY_CODES, 'exercise/a');

    expect(await listCodes()).toEqual(['x = 0']);
  });
});
