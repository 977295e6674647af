import { useRef, useState } from 'react';

import { usePythonRun, type PythonRunController } from '@/components/python/usePythonRun';
import { createThumbnail } from '@/src/python/drawing/thumbnail';
import type { ProgramFile } from '@/src/python/files';
import type { RunRequest, RunResult } from '@/src/python/types';
import { useReadProgramFiles, useReplaceProgramFiles } from '@/src/queries/programFiles';
import { useSetThumbnail } from '@/src/queries/programThumbnails';

import type { OpenProgram } from './useProgram';

export interface ProgramRunController extends PythonRunController {
  /** The files that the latest run of an untouched example wrote. They are not stored. */
  exampleFiles: ProgramFile[] | undefined;
  /** True when a new run or another program ended a run that had written files. */
  hasClearedFileChanges: boolean;
  /** True while a run waits for its files, which are read after every queued write. */
  isReadingFiles: boolean;
  /** Adds the untouched example to My programs, with `exampleFiles`. */
  saveExample: () => Promise<void>;
}

/** Runs `program` with its files, and stores the code that ran, its files and its drawing. */
export function useProgramRun(program: OpenProgram): ProgramRunController {
  const controller = usePythonRun();
  const readFiles = useReadProgramFiles();
  const { mutate: replaceFiles } = useReplaceProgramFiles();
  const { mutate: setThumbnail } = useSetThumbnail();
  const [hasClearedFileChanges, setHasClearedFileChanges] = useState(false);
  const [isReadingFiles, setIsReadingFiles] = useState(false);
  const latestRequestRef = useRef<RunRequest>(null);
  const programId = program.value.id;
  const fileChanges = controller.run?.result?.fileChanges;
  const exampleFiles =
    !program.isEdited && fileChanges?.status === 'changed' ? fileChanges.files : undefined;

  function clearRun(): void {
    latestRequestRef.current = null;
    setIsReadingFiles(false);
    setHasClearedFileChanges(false);
    controller.clearRun();
  }

  async function startRun(request: RunRequest): Promise<RunResult | undefined> {
    const isAtPrompt = controller.run?.inputRequest !== undefined;
    // Files that are read during a run would lack its changes.
    if (controller.isRunning && !isAtPrompt) return undefined;
    setHasClearedFileChanges(false);
    if (isAtPrompt) controller.clearRun();
    latestRequestRef.current = request;
    setIsReadingFiles(true);
    const files = await readFiles(programId);
    if (latestRequestRef.current !== request) return undefined;
    setIsReadingFiles(false);
    if (!files) return undefined;

    const pendingResult = controller.startRun({ ...request, files }, (clearedResult) =>
      setHasClearedFileChanges(clearedResult.fileChanges?.status === 'discarded'),
    );
    if (program.isEdited && request.code !== controller.run?.request.code) {
      program.saveVersion({ kind: 'run', code: request.code });
    }
    // The program's row must be queued before its files.
    void program.flushSave();

    const result = await pendingResult;
    if (result?.fileChanges?.status === 'changed') {
      replaceFiles({ programId, files: result.fileChanges.files });
    }
    // A run that fails before it draws keeps the previous thumbnail.
    if (program.isEdited && (result?.drawing || result?.status === 'ok')) {
      setThumbnail({
        programId,
        thumbnail: result.drawing ? createThumbnail(result.drawing) : null,
      });
    }
    return result;
  }

  async function saveExample(): Promise<void> {
    program.editValue({});
    if (await program.flushSave()) replaceFiles({ programId, files: exampleFiles ?? [] });
  }

  return {
    ...controller,
    startRun,
    clearRun,
    exampleFiles,
    hasClearedFileChanges,
    isReadingFiles,
    saveExample,
  };
}
