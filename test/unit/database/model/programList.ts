import * as fc from 'fast-check';

import { deleteProgramFile } from '@/src/database/repositories/programFiles';
import {
  deleteProgram,
  duplicateProgram,
  renameProgram,
  restoreProgram,
} from '@/src/database/repositories/programList';
import { selectTabProgram } from '@/src/database/repositories/programs';
import { setThumbnail } from '@/src/database/repositories/programThumbnails';

import { defineCommand, getNow, itemIndexes, selectItem, type Model } from './command';

export const programNames = fc.constantFrom('Dice game', 'Quiz');
const thumbnails = fc.constantFrom(null, { background: 'white' }, { background: 'navy' });

export function getTabProgramId({ tabProgramId, programs }: Model['expected']) {
  const [lastEdited] = [...programs.values()].sort(
    (left, right) => right.updatedAt.getTime() - left.updatedAt.getTime(),
  );
  return tabProgramId ?? lastEdited?.id;
}

function selectProgram({ expected }: Model, index: number) {
  return selectItem([...expected.programs.values()], index);
}

/** These need a stored program. */
export const LIST_COMMANDS = [
  defineCommand(
    'rename program',
    2,
    fc.tuple(itemIndexes, programNames),
    async (model, database, [index, name]) => {
      const program = selectProgram(model, index);
      await database.write(renameProgram, { programId: program.id, name });
      program.name = name;
    },
  ),
  defineCommand('duplicate program', 2, itemIndexes, async (model, database, index) => {
    const original = selectProgram(model, index);
    const [id, name, updatedAt] = [`copy-${model.commandIndex}`, 'Copy', getNow(model)];
    await database.write(duplicateProgram, { programId: original.id, copyId: id, name }, updatedAt);
    model.expected.programs.set(id, { ...original, id, name, updatedAt, versionCodes: [] });
  }),
  defineCommand(
    'delete program',
    2,
    fc.tuple(itemIndexes, fc.boolean()),
    async (model, database, [index, shouldUndo]) => {
      const programId = selectProgram(model, index).id;
      const deletion = await database.write(deleteProgram, { programId, replacementId: 'new' });
      if (getTabProgramId(model.expected) === programId) {
        model.expected.tabProgramId = shouldUndo ? programId : 'new';
      }
      if (shouldUndo) return database.write(restoreProgram, deletion);
      model.expected.programs.delete(programId);
    },
  ),
  defineCommand('delete file', 2, itemIndexes, async (model, database, index) => {
    const program = selectProgram(model, index);
    await database.write(deleteProgramFile, { programId: program.id, path: 'a.txt' });
    program.filePaths = program.filePaths.filter((path) => path !== 'a.txt');
  }),
  defineCommand('open program', 2, itemIndexes, async (model, database, index) => {
    const programId = selectProgram(model, index).id;
    await database.write(selectTabProgram, { programId });
    model.expected.tabProgramId = programId;
  }),
  defineCommand(
    'set thumbnail',
    2,
    fc.tuple(itemIndexes, thumbnails),
    async (model, database, [index, thumbnail]) => {
      const program = selectProgram(model, index);
      await database.write(setThumbnail, { programId: program.id, thumbnail });
      program.thumbnail = thumbnail;
    },
  ),
];
