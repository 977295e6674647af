import * as fc from 'fast-check';

import { listProgramFiles, replaceProgramFiles } from '@/src/database/repositories/programFiles';
import { listPrograms } from '@/src/database/repositories/programList';
import { findTabProgram, saveProgram, saveTabProgram } from '@/src/database/repositories/programs';
import { findThumbnail } from '@/src/database/repositories/programThumbnails';
import { listVersions } from '@/src/database/repositories/programVersions';
import { ensureProjectProgram } from '@/src/database/repositories/projectPrograms';

import { defineCommand, getNow, versionCodeLists, type FeatureModel, type Model } from './command';
import { getTabProgramId, LIST_COMMANDS, programNames } from './programList';

const FILE_PATHS = ['a.txt', 'data/b.db'];

const programIds = fc.constantFrom('first', 'second', 'project-quiz');
const saveInputs = fc.record({
  program: fc.record({
    id: programIds,
    name: programNames,
    code: fc.oneof(fc.constantFrom('', ' \n', 'print("🐍")\r\n'), fc.string()),
    stdin: fc.string(),
  }),
  versionCodes: versionCodeLists,
  isTab: fc.boolean(),
});

export const programModel: FeatureModel = {
  commands: [
    defineCommand(
      'save program',
      4,
      saveInputs,
      async (model, database, { program, versionCodes, isTab }) => {
        const updatedAt = getNow(model);
        const versions = versionCodes.map((code) => ({ kind: 'edit' as const, code }));
        await database.write(
          isTab ? saveTabProgram : saveProgram,
          { ...program, versions },
          updatedAt,
        );
        const stored = model.expected.programs.get(program.id);
        if (stored || /\S/.test(program.code) || versions.length > 0) {
          model.expected.programs.set(program.id, {
            ...program,
            updatedAt,
            name: stored?.name ?? program.name,
            versionCodes: [...new Set([...versionCodes, ...(stored?.versionCodes ?? [])])],
            filePaths: stored?.filePaths ?? [],
            thumbnail: stored?.thumbnail,
          });
        }
        if (isTab) model.expected.tabProgramId = program.id;
      },
    ),
    defineCommand(
      'open project starter',
      1,
      fc.constant('ask()'),
      async (model, database, code) => {
        const [id, name, updatedAt] = ['project-quiz', 'Quiz', getNow(model)];
        await database.write(
          ensureProjectProgram,
          { id: 'quiz', title: name, starterCode: code },
          updatedAt,
        );
        if (model.expected.programs.has(id)) return;
        const program = { id, name, code, stdin: '', updatedAt, versionCodes: [], filePaths: [] };
        model.expected.programs.set(id, program);
      },
    ),
    defineCommand(
      'replace files',
      2,
      fc.tuple(programIds, fc.subarray(FILE_PATHS)),
      async ({ expected }, database, [programId, paths]) => {
        const files = paths.map((path) => ({ path, base64: 'YQ==' }));
        await database.write(replaceProgramFiles, { programId, files });
        const program = expected.programs.get(programId);
        if (program) program.filePaths = paths;
      },
    ),
    ...LIST_COMMANDS.map((command) => ({
      ...command,
      check: ({ expected }: Model) => expected.programs.size > 0,
    })),
  ],

  async assertState({ expected }, database) {
    const listed = [...expected.programs.values()]
      .sort((left, right) => right.updatedAt.getTime() - left.updatedAt.getTime())
      .map(({ id, name, code, updatedAt, filePaths, thumbnail }) => ({
        id,
        name,
        updatedAt,
        codePrefix: code,
        fileCount: filePaths.length,
        hasDrawing: Boolean(thumbnail),
      }));
    expect(await database.read(listPrograms, { searchText: '', limit: 99 })).toMatchObject(listed);
    expect(await database.read(listPrograms, { searchText: 'dice game', limit: 99 })).toMatchObject(
      listed.filter(({ name }) => name === 'Dice game'),
    );

    for (const { id, versionCodes, filePaths, thumbnail = null } of expected.programs.values()) {
      const versions = await database.read(listVersions, `program/${id}`);
      const files = await database.read(listProgramFiles, id);
      expect(versions.map(({ code }) => code)).toEqual(versionCodes);
      expect(files.map(({ path }) => path)).toEqual(filePaths);
      expect(await database.read(findThumbnail, id)).toEqual(thumbnail);
    }

    const expectedId = getTabProgramId(expected);
    const expectedProgram = expected.programs.get(expectedId);
    const tabProgram = await database.read(findTabProgram, []);
    expect(tabProgram?.id).toBe(expectedId);
    expect(tabProgram?.code ?? '').toBe(expectedProgram?.code ?? '');
    if (expectedProgram) expect(tabProgram.stdin).toBe(expectedProgram.stdin);
  },
};
