import { eq } from 'drizzle-orm';

import { foldForSearch } from '@/src/editor/programNames';

import type { Transaction } from './database';
import { programs } from './schema/programs';

/** Makes the programs that a migration created searchable. */
export async function backfillFoldedText(transaction: Transaction): Promise<void> {
  const rows = await transaction.select().from(programs).where(eq(programs.foldedName, ''));
  for (const { id, name, code } of rows) {
    await transaction
      .update(programs)
      .set({ foldedName: foldForSearch(name), foldedCode: foldForSearch(code) })
      .where(eq(programs.id, id));
  }
}
