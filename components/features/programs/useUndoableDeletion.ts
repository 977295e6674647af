import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { DeletedProgram } from '@/src/database/repositories/programList';
import { useDeleteProgram, useRestoreProgram } from '@/src/queries/programList';

interface UndoableDeletion {
  lastDeletedProgram: DeletedProgram['program'] | undefined;
  deleteProgram: (programId: string, onDeleted: () => void) => void;
  /** Restores `lastDeletedProgram`. The deletion before it can then be undone. */
  undoDeletion: () => void;
  /** Makes every deletion final. */
  discardDeletions: () => void;
}

/** Deletes at once, and keeps what was deleted on a stack in memory. */
export function useUndoableDeletion(): UndoableDeletion {
  const [deletions, setDeletions] = useState<DeletedProgram[]>([]);
  const deleteMutation = useDeleteProgram();
  const restoreMutation = useRestoreProgram();
  const lastDeletion = deletions.at(-1);

  function deleteProgram(programId: string, onDeleted: () => void): void {
    if (deleteMutation.isPending) return;
    deleteMutation.mutate(
      { programId, replacementId: randomUUID() },
      {
        onSuccess(deletion) {
          setDeletions((stack) => [...stack, deletion]);
          onDeleted();
        },
      },
    );
  }

  function undoDeletion(): void {
    if (!lastDeletion || restoreMutation.isPending) return;
    restoreMutation.mutate(lastDeletion, {
      onSuccess: () => setDeletions((stack) => stack.filter((other) => other !== lastDeletion)),
    });
  }

  return {
    lastDeletedProgram: lastDeletion?.program,
    deleteProgram,
    undoDeletion,
    discardDeletions: () => setDeletions([]),
  };
}
