import { and, desc, eq, notInArray } from 'drizzle-orm';

import { MAX_VERSION_COUNTS, type NewVersion, type Version } from '@/src/editor/versions';

import type { Reader, Transaction } from '../database';
import { programVersions } from '../schema/programVersions';

const { id, kind, code, createdAt } = programVersions;

/** Returns the versions of a document, newest first. */
export async function listVersions(reader: Reader, documentKey: string): Promise<Version[]> {
  return reader
    .select({ id, kind, code, createdAt })
    .from(programVersions)
    .where(eq(programVersions.documentKey, documentKey))
    .orderBy(desc(id));
}

/** Makes `version` the newest, and evicts the oldest of its kind. Each text is stored once. */
export async function addVersion(
  transaction: Transaction,
  documentKey: string,
  version: NewVersion,
  now: Date,
): Promise<void> {
  const isOfDocument = eq(programVersions.documentKey, documentKey);
  const hasSameCode = and(isOfDocument, eq(code, version.code));
  const duplicate = await transaction
    .select({ kind })
    .from(programVersions)
    .where(hasSameCode)
    .get();
  // As a `run` version, the text could be evicted by later runs.
  if (duplicate?.kind === 'edit' && version.kind === 'run') return;

  if (duplicate) await transaction.delete(programVersions).where(hasSameCode);
  await transaction
    .insert(programVersions)
    .values({ documentKey, kind: version.kind, code: version.code, createdAt: now });

  const isOfKind = and(isOfDocument, eq(kind, version.kind));
  const newestIds = transaction
    .select({ id })
    .from(programVersions)
    .where(isOfKind)
    .orderBy(desc(id))
    .limit(MAX_VERSION_COUNTS[version.kind]);
  await transaction.delete(programVersions).where(and(isOfKind, notInArray(id, newestIds)));
}
