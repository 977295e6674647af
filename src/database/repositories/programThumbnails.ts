import { eq } from 'drizzle-orm';

import type { Picture } from '@/src/python/drawing/types';

import type { Reader, Transaction } from '../database';
import { programs } from '../schema/programs';

export async function findThumbnail(reader: Reader, programId: string): Promise<Picture | null> {
  const { id, thumbnail } = programs;
  const row = await reader.select({ thumbnail }).from(programs).where(eq(id, programId)).get();
  return row?.thumbnail ?? null;
}

export interface ThumbnailUpdate {
  programId: string;
  thumbnail: Picture | null;
}

export async function setThumbnail(
  transaction: Transaction,
  { programId, thumbnail }: ThumbnailUpdate,
): Promise<void> {
  await transaction.update(programs).set({ thumbnail }).where(eq(programs.id, programId));
}
