import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { buildContent } from '@/scripts/content/buildContent';
import { writeBundle } from '@/scripts/content/bundle/writeBundle';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { loadContent } from '@/scripts/content/source/loadContent';
import { createCatalog } from '@/src/content/catalog';
import type { ContentBundle } from '@/src/content/types';
import {
  COVER_PATH,
  createContentDirectory,
  LESSON_PATH,
  SAMPLE_LESSON,
  writeContentFile,
} from '@/test/unit/content/fixtures';

const GLOSSARY_PATH = 'modules/getting-started/glossary.yaml';
const EMPTY_DIAGRAM = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 160"></svg>';

let contentDirectory: string;
let outputDirectory: string;

function readOutput(file: string): Buffer {
  return readFileSync(path.join(outputDirectory, file));
}

function findImagePath(name: string): string {
  const directory = path.join(outputDirectory, 'images');
  const fileName = readdirSync(directory).find((entry) => entry.startsWith(name));
  return path.join(directory, fileName);
}

async function buildBundle(): Promise<ContentBundle> {
  await buildContent(outputDirectory, contentDirectory);
  return JSON.parse(readOutput('content.json').toString()) as ContentBundle;
}

beforeEach(() => {
  contentDirectory = createContentDirectory();
  outputDirectory = path.join(contentDirectory, '../generated');
});

afterEach(() => {
  rmSync(path.dirname(contentDirectory), { recursive: true });
});

describe('buildContent', () => {
  it("gives a quick check its lesson and its module's level", async () => {
    const { questions } = await buildBundle();
    expect(questions[0]).toMatchObject({
      pool: 'check',
      lessonId: 'first-program',
      difficulty: 'expert',
    });
  });

  it('bundles a task with its lesson, its solution and its block', async () => {
    const { lessons, tasks } = await buildBundle();
    expect(lessons[0].blocks[1]).toEqual({ type: 'task', taskId: 'sample-blanks' });
    expect(tasks[0]).toMatchObject({
      id: 'sample-blanks',
      lessonId: 'first-program',
      solutionCode: 'print(1)',
    });
  });

  it('rejects an id that a task and an exercise share', async () => {
    const lessonText = SAMPLE_LESSON.replace('sample-blanks', 'start-the-race');
    writeContentFile(contentDirectory, `${LESSON_PATH}/lesson.md`, lessonText);
    await expect(buildBundle()).rejects.toThrow('Duplicate id "start-the-race"');
  });

  it('leaves verification fields out of the bundle', async () => {
    expect(JSON.stringify(await buildBundle())).not.toMatch(
      /"(proof|location|equivalentMutants)":/,
    );
  });

  it('imports each icon by its own path', async () => {
    const guidePath = 'guides/planning-a-program';
    cpSync(path.join(CONTENT_DIRECTORY, guidePath), path.join(contentDirectory, guidePath), {
      recursive: true,
    });
    const guideFile = path.join(contentDirectory, guidePath, 'guide.md');
    const guide = readFileSync(guideFile, 'utf8');
    writeFileSync(guideFile, guide.replace(/afterModuleId: .*/, 'afterModuleId: getting-started'));
    await writeBundle(loadContent(contentDirectory).source, outputDirectory);
    expect(readOutput('contentIcons.ts').toString()).toContain(
      "import PencilRulerIcon from 'lucide-react-native/icons/pencil-ruler';",
    );
  });

  it('changes the version when a diagram changes', async () => {
    const { version } = await buildBundle();
    writeContentFile(contentDirectory, `${LESSON_PATH}/diagram.svg`, EMPTY_DIAGRAM);
    expect((await buildBundle()).version).not.toBe(version);
  });

  it('does not render an unchanged diagram again', async () => {
    await buildBundle();
    writeFileSync(findImagePath('first-program-dark'), 'cached');
    await buildBundle();
    expect(readFileSync(findImagePath('first-program-dark'), 'utf8')).toBe('cached');
  });

  it('renders a changed diagram 960 pixels wide', async () => {
    await buildBundle();
    writeContentFile(contentDirectory, `${LESSON_PATH}/diagram.svg`, EMPTY_DIAGRAM);
    await buildBundle();
    const metadata = await sharp(findImagePath('first-program-dark')).metadata();
    expect(metadata).toMatchObject({ width: 960, height: 480 });
  });

  it.each([
    [
      '[0].term: Invalid input',
      '- { id: bug, term: 7, definition: A fault., lessonId: first-program }',
    ],
    [
      'bug.lessonId: Unknown id "absent"',
      '- { id: bug, term: bug, definition: A fault., lessonId: absent }',
    ],
    [
      'bug: Duplicate id "bug"',
      '- { id: bug, term: bug, definition: A fault., lessonId: first-program }\n'.repeat(2),
    ],
    ['Map keys must be unique', '- { id: bug, id: fault }'],
  ])('rejects with the file and "%s"', async (expected, glossary) => {
    writeContentFile(contentDirectory, GLOSSARY_PATH, glossary);
    await expect(buildBundle()).rejects.toThrow(`content/${GLOSSARY_PATH}: ${expected}`);
  });

  it("renders a module's cover 480 pixels wide", async () => {
    await buildBundle();
    expect(await sharp(findImagePath('getting-started-cover')).metadata()).toMatchObject({
      width: 480,
    });
  });

  it('rejects a module without a cover', async () => {
    rmSync(path.join(contentDirectory, COVER_PATH));
    await expect(buildBundle()).rejects.toThrow('cover.svg: File is missing');
  });

  it('rejects a lesson without a diagram', async () => {
    rmSync(path.join(contentDirectory, LESSON_PATH, 'diagram.svg'));
    await expect(buildBundle()).rejects.toThrow('diagram.svg: File is missing');
  });
});

describe('a challenge', () => {
  function writeChallenge(id: string, overrides = {}) {
    const challenge = {
      title: 'Count',
      kind: 'write',
      difficulty: 'easy',
      lessonId: 'first-program',
      estMinutes: 2,
      task: 'Print 1.',
      solutionCode: 'print(1)',
      solutionNote: 'It is short.',
      wrongAnswers: [{ code: 'print(2)', message: 'That is 2.' }],
      hints: ['Print.', 'Print 1.'],
      cases: [{ expectedOutput: '1' }],
      ...overrides,
    };
    const file = `challenges/getting-started/${id}.yaml`;
    writeContentFile(contentDirectory, file, JSON.stringify(challenge));
  }

  it('is listed in its module from easy to hard', async () => {
    writeChallenge('first', { difficulty: 'hard' });
    writeChallenge('second');
    const challenges = createCatalog(await buildBundle()).getModuleChallenges('getting-started');
    expect(challenges.map(({ id }) => id)).toEqual(['second', 'first']);
  });

  it("is not one of its lesson's exercises", async () => {
    writeChallenge('count');
    const exercises = createCatalog(await buildBundle()).getLessonExercises('first-program');
    expect(exercises.map(({ id }) => id)).toEqual(['start-the-race']);
  });

  it.each([
    ['Lesson "slicing" is not listed in a valid getting-started', { lessonId: 'slicing' }],
    ['Unrecognized key: "distractorLines"', { distractorLines: ['print(2)'] }],
    ['requiresAnyOf and forbids need a description', { cases: [{ forbids: ['for'] }] }],
  ])('is rejected with "%s"', async (expected, overrides) => {
    writeChallenge('count', overrides);
    await expect(buildBundle()).rejects.toThrow(expected);
  });
});

describe('loadContent', () => {
  it('accepts a lesson without an exercise', () => {
    rmSync(path.join(contentDirectory, LESSON_PATH, 'exercise.yaml'));
    expect(loadContent(contentDirectory).problems).toEqual([]);
  });

  it("loads a lesson's exercises in the order of their numbers", () => {
    const text = readFileSync(path.join(contentDirectory, LESSON_PATH, 'exercise.yaml'), 'utf8');
    for (const name of ['exercise-10', 'exercise-2']) {
      const exercise = text.replace('start-the-race', name);
      writeContentFile(contentDirectory, `${LESSON_PATH}/${name}.yaml`, exercise);
    }
    expect(loadContent(contentDirectory).source.exercises.map(({ id }) => id)).toEqual([
      'start-the-race',
      'exercise-2',
      'exercise-10',
    ]);
  });

  it('ignores an invalid file outside the given paths', () => {
    writeContentFile(contentDirectory, GLOSSARY_PATH, '- { id:');
    const { source, problems } = loadContent(contentDirectory, [
      path.join(contentDirectory, LESSON_PATH),
    ]);
    expect(problems).toEqual([]);
    expect(source.lessons).toHaveLength(1);
  });
});
