import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAutosave, type AutosaveStatus } from '@/components/editor/useAutosave';
import { DEFAULT_STDIN, type Draft, type Program } from '@/src/editor/drafts';
import type { ProgramParams } from '@/src/navigation/routes';
import { useSaveDraft, useTabDraft } from '@/src/queries/drafts';
import { useCatalog } from '@/src/services/useCatalog';

/** An example, or a history entry with its `historyId`. */
export type LoadableProgram = ProgramParams & { historyId?: string };

interface DraftController {
  draft: Draft;
  /** Changes whenever the code is replaced from outside the editor. */
  revision: number;
  /** True once the learner has changed the loaded program. */
  isEdited: boolean;
  saveStatus: AutosaveStatus;
  flushSave: () => Promise<boolean>;
  editDraft: (changes: Partial<Program>) => void;
  replaceCode: (code: string) => void;
  /** Resolves to false, and keeps the current program, when its edits cannot be saved. */
  loadProgram: (program: LoadableProgram) => Promise<boolean>;
}

/**
 * The program of one Playground screen: the tab's without `pushedProgram`. A pushed screen writes
 * only history entries that it created, so no two mounted screens write the same row.
 */
export function useDraft(pushedProgram: ProgramParams | undefined): DraftController {
  const isTabDraft = pushedProgram === undefined;
  const tabDraft = useTabDraft();
  const [firstExample] = useCatalog().playgroundExamples;
  const { status, scheduleSave, flushSave } = useAutosave(useSaveDraft().mutateAsync);

  function createDraft({ code, stdin, historyId }: LoadableProgram, lastStdin: string): Draft {
    return {
      historyId: isTabDraft && historyId ? historyId : randomUUID(),
      code,
      stdin: stdin ?? lastStdin,
    };
  }

  const [draft, setDraft] = useState(() =>
    createDraft(
      pushedProgram ?? tabDraft ?? firstExample ?? { code: '' },
      tabDraft?.stdin ?? DEFAULT_STDIN,
    ),
  );
  const [revision, setRevision] = useState(0);
  const [isEdited, setIsEdited] = useState(false);

  function updateDraft(nextDraft: Draft, isEdit: boolean): void {
    setDraft(nextDraft);
    setIsEdited(isEdit);
    scheduleSave({ draft: nextDraft, isTabDraft, isEdited: isEdit });
  }

  function editDraft(changes: Partial<Program>): void {
    // Deleting all the text at once acts as Clear: the old entry stays, and a new one starts.
    const isEmptied = changes.code === '' && draft.code.length > 1;
    if (isEmptied) void flushSave();
    const historyId = isEmptied ? randomUUID() : draft.historyId;
    updateDraft({ ...draft, ...changes, historyId }, true);
  }

  function replaceCode(code: string): void {
    editDraft({ code });
    setRevision((current) => current + 1);
  }

  async function loadProgram(program: LoadableProgram): Promise<boolean> {
    if (!(await flushSave())) return false;
    // The listed copy of the open program can be older than the editor's text.
    if (program.historyId === draft.historyId) return true;
    updateDraft(createDraft(program, draft.stdin), false);
    setRevision((current) => current + 1);
    return true;
  }

  return {
    draft,
    revision,
    isEdited,
    saveStatus: status,
    flushSave,
    editDraft,
    replaceCode,
    loadProgram,
  };
}
