import type { Transaction } from '@/src/database/database';
import { replaceProgramFiles } from '@/src/database/repositories/programFiles';
import { saveProgram, selectTabProgram } from '@/src/database/repositories/programs';
import { setThumbnail } from '@/src/database/repositories/programThumbnails';
import { programs } from '@/src/database/schema/programs';
import { foldForSearch } from '@/src/editor/programNames';
import type { NewVersion } from '@/src/editor/versions';
import type { Picture } from '@/src/python/drawing/types';
import type { Services } from '@/src/services/services';
import { subHours } from 'date-fns/subHours';

import type { Scenario } from './scenario';

const PROGRAMS: { name?: string; code: string; versions?: NewVersion[] }[] = [
  {
    name: 'Quiz scores',
    code: 'scores = [7, 9, 10]\ntotal = sum(scores)\nprint("Total: " + total)\n',
    versions: [
      {
        kind: 'edit',
        code: 'scores = [7, 9, 10]\nwith open("scores.txt", "w") as file:\n    for score in scores:\n        print(score, file=file)\n',
      },
      { kind: 'run', code: 'scores = [7, 9, 10]\nprint(max(scores))\n' },
    ],
  },
  {
    name: 'Spell my name in capital letters, one letter on every line',
    code: 'name = input("Your name: ")\nfor letter in name:\n    print(letter.upper())\n',
  },
  {
    name: 'Star',
    code: 'from turtle import *\ncolor("red")\nfor side in range(5):\n    forward(100)\n    right(144)',
  },
  { code: 'print("Hello!")' },
];

const FILES = [
  { path: 'backup/scores.db', base64: btoa('SQLite format 3\0') },
  { path: 'scores.txt', base64: btoa('7\n9\n10\n') },
];

const STAR: Picture = {
  bounds: { left: -10, top: -50, right: 110, bottom: 70 },
  background: '#ffffff',
  elements: [
    {
      kind: 'path',
      pathData: 'M0 0L100 0L19 59L50 -36L81 59Z',
      fill: null,
      stroke: '#ff0000',
      width: 2,
    },
  ],
};

/** The first of PROGRAMS is the newest, has FILES, and is open in the tab. */
export async function seedPrograms(transaction: Transaction, { clock }: Services): Promise<void> {
  for (const [index, program] of PROGRAMS.entries()) {
    const updatedAt = subHours(clock.getNow(), 1 + index * 15);
    await saveProgram(transaction, { id: `program-${index}`, stdin: 'Ada', ...program }, updatedAt);
  }
  await replaceProgramFiles(transaction, { programId: 'program-0', files: FILES });
  await setThumbnail(transaction, { programId: 'program-2', thumbnail: STAR });
  await selectTabProgram(transaction, { programId: 'program-0' });
}

export const fourPrograms: Scenario = { seedDatabase: seedPrograms };

/** The programs repeat the Playground's examples. Only the oldest has the word "needle" in its code. */
function createManyProgramsScenario(programCount: number): Scenario {
  return {
    async seedDatabase(transaction, { catalog: { playgroundExamples }, clock }) {
      const rows = Array.from({ length: programCount }, (_, index) => {
        const example = playgroundExamples[index % playgroundExamples.length];
        const isOldest = index === programCount - 1;
        const name = isOldest ? 'Oldest program' : `${example?.title} ${index + 1}`;
        const code = `${example?.code}\n${isOldest ? '# needle' : ''}`;
        return {
          id: `program-${index}`,
          name,
          code,
          stdin: '',
          updatedAt: subHours(clock.getNow(), index),
          foldedName: foldForSearch(name),
          foldedCode: foldForSearch(code),
        };
      });
      await transaction.insert(programs).values(rows);
    },
  };
}

export const twoHundredPrograms = createManyProgramsScenario(200);
export const twoThousandPrograms = createManyProgramsScenario(2_000);
