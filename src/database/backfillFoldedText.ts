import { eq, sql } from 'drizzle-orm';

import { foldForSearch } from '@/src/editor/programNames';

import type { Transaction } from './database';
import { programs } from './schema/programs';

/** Makes the programs that a migration created searchable. There can be thousands. */
export async function backfillFoldedText(transaction: Transaction): Promise<void> {
  const rows = await transaction
    .select({ id: programs.id, name: programs.name, code: programs.code })
    .from(programs)
    .where(eq(programs.foldedName, ''));
  const foldedRows = rows.map(({ id, name, code }) => [
    id,
    foldForSearch(name),
    foldForSearch(code),
  ]);
  await transaction.run(sql`
    UPDATE programs SET folded_name = value ->> 1, folded_code = value ->> 2
    FROM json_each(${JSON.stringify(foldedRows)}) WHERE programs.id = value ->> 0
  `);
}
