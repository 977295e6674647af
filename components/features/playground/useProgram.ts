import { useDocument, type OpenDocument } from '@/components/editor/useDocument';
import type { Program } from '@/src/editor/programs';
import { getProgramKey } from '@/src/editor/versions';
import { t } from '@/src/i18n/i18n';
import { useProgramName, useSaveProgram } from '@/src/queries/programs';

export interface OpenProgram extends OpenDocument<Program> {
  name: string;
  /** False for an untouched example or new program, which is not in My programs. */
  isEdited: boolean;
}

/** The program of one Playground screen. */
export function useProgram(initialProgram: Program, isTab: boolean): OpenProgram {
  const program = useDocument({
    getInitialValue: () => initialProgram,
    getKey: ({ id }) => getProgramKey(id),
    saveValue: useSaveProgram(isTab).mutateAsync,
  });
  const { data: storedName } = useProgramName(program.value.id);
  return {
    ...program,
    name: storedName ?? program.value.name ?? t('playground.newProgram'),
    isEdited: program.value.updatedAt !== undefined || program.saveStatus !== 'unchanged',
  };
}
