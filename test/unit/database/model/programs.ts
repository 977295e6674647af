import * as fc from 'fast-check';

import {
  deleteProgram,
  findTabProgram,
  listPrograms,
  saveProgram,
  saveTabProgram,
} from '@/src/database/repositories/programs';

import { defineCommand, getNow, type FeatureModel } from './command';

const programIds = fc.constantFrom('first', 'second', 'third');
const saveInputs = fc.record({
  program: fc.record({
    id: programIds,
    code: fc.oneof(fc.constantFrom('', ' \n', 'print("🐍")\r\n'), fc.string()),
    stdin: fc.string(),
  }),
  isTab: fc.boolean(),
});

export const programModel: FeatureModel = {
  commands: [
    defineCommand('save program', 3, saveInputs, async (model, database, { program, isTab }) => {
      const updatedAt = getNow(model);
      await database.write(isTab ? saveTabProgram : saveProgram, program, updatedAt);
      const { programs } = model.expected;
      if (programs.has(program.id) || /\S/.test(program.code)) {
        programs.set(program.id, { ...program, updatedAt });
      }
      if (isTab) model.expected.tabProgramId = program.id;
    }),
    defineCommand('delete program', 1, programIds, async ({ expected }, database, programId) => {
      await database.write(deleteProgram, programId);
      expected.programs.delete(programId);
    }),
  ],

  async assertState({ expected }, database) {
    const listed = [...expected.programs.values()]
      .filter(({ code }) => /\S/.test(code))
      .sort((left, right) => right.updatedAt.getTime() - left.updatedAt.getTime());
    expect(await database.read(listPrograms, 10)).toMatchObject(listed);

    const expectedId = expected.tabProgramId ?? listed[0]?.id;
    const tabProgram = await database.read(findTabProgram, []);
    expect(tabProgram?.id).toBe(expectedId);
    expect(tabProgram?.code ?? '').toBe(expected.programs.get(expectedId)?.code ?? '');
  },
};
