import { randomUUID } from 'expo-crypto';

import { useDocument, type OpenDocument } from '@/components/editor/useDocument';
import {
  DEFAULT_STDIN,
  toProgramSource,
  type Program,
  type ProgramSource,
} from '@/src/editor/programs';
import { useSaveProgram, useSelectTabProgram } from '@/src/queries/programs';
import { useCatalog } from '@/src/services/useCatalog';

interface OpenProgram extends OpenDocument<Program> {
  editCode: (code: string) => void;
  /** Resolves to false, and keeps the current program, when its edits cannot be saved. */
  loadProgram: (source: ProgramSource) => Promise<boolean>;
}

/** The program of one Playground screen: the tab's without `pushedProgram`. */
export function useProgram(tabProgram: Program | null, pushedProgram?: ProgramSource): OpenProgram {
  const isTab = pushedProgram === undefined;
  const [firstExample] = useCatalog().playgroundExamples;
  const { mutate: selectTabProgram } = useSelectTabProgram();

  function createProgram({ id, name, code, stdin }: ProgramSource, lastStdin: string): Program {
    const text = { code, stdin: stdin ?? lastStdin };
    // A pushed screen edits a copy of a saved program.
    if (id && !isTab) return { id: randomUUID(), ...text };
    return { id: id ?? randomUUID(), name, ...text };
  }

  const program = useDocument({
    getInitialValue: () =>
      createProgram(
        pushedProgram ??
          tabProgram ??
          (firstExample ? toProgramSource(firstExample) : { code: '' }),
        tabProgram?.stdin ?? DEFAULT_STDIN,
      ),
    getKey: ({ id }) => `program/${id}`,
    saveValue: useSaveProgram(isTab).mutateAsync,
  });

  function editCode(code: string): void {
    // Deleting all the text at once acts as Clear: the old program stays, and a new one starts.
    const isEmptied = code.trim() === '' && program.value.code.trim().length > 1;
    program.editValue(isEmptied ? { id: randomUUID(), name: undefined, code } : { code });
  }

  async function loadProgram(source: ProgramSource): Promise<boolean> {
    const nextProgram = createProgram(source, program.value.stdin);
    if (!(await program.openValue(nextProgram))) return false;
    if (isTab) selectTabProgram({ programId: nextProgram.id, exampleId: source.exampleId });
    return true;
  }

  return { ...program, editCode, loadProgram };
}
