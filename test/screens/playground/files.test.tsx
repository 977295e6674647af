import { screen } from '@testing-library/react-native';

import {
  PlaygroundScreen,
  PlaygroundTabScreen,
} from '@/components/features/playground/PlaygroundScreen';
import { TraceScreen } from '@/components/features/trace/TraceScreen';
import { typeCode } from '@/test/support/editor';
import { pressButton, pressButtons } from '@/test/support/interactions';
import type { TestServices } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

const scenario = 'fourPrograms';
const files = [{ path: 'log.txt', base64: 'YQ==' }];

function listLastRequestPaths({ pythonRunner }: TestServices) {
  return pythonRunner.requests.at(-1).files.map(({ path }) => path);
}

describe('an untouched example that wrote a file', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderScreen(PlaygroundScreen, { params: { code: 'write()' } });
    services.pythonRunner.setResult('write()', { fileChanges: { status: 'changed', files } });
    await pressButton('Run');
  });

  it('starts its second run without it', async () => {
    await pressButton('Run');

    expect(listLastRequestPaths(services)).toEqual([]);
  });

  it('keeps it once the example is saved', async () => {
    await pressButton('Save to My programs');
    await pressButton('Run');

    expect(listLastRequestPaths(services)).toEqual(['log.txt']);
  });
});

describe("a saved program's files", () => {
  it.each([
    ['overLimit', 'Too much to keep'],
    ['discarded', 'File changes not kept'],
  ] as const)(
    'are unchanged by a run with the status %s, which shows "%s"',
    async (status, title) => {
      const services = await renderScreen(PlaygroundTabScreen, { scenario });
      services.pythonRunner.setResult('write()', { fileChanges: { status } });
      await typeCode('write()');
      await pressButton('Run');
      await pressButton('Run');

      expect(screen.getByRole('heading', { name: title })).toBeVisible();
      expect(listLastRequestPaths(services)).toEqual(['backup/scores.db', 'scores.txt']);
    },
  );

  it('exclude a file that is deleted in the sheet', async () => {
    const services = await renderScreen(PlaygroundTabScreen, { scenario });

    await pressButtons('Files', /^scores.txt/, 'Delete', 'Yes, delete', 'Close', 'Run');

    expect(listLastRequestPaths(services)).toEqual(['backup/scores.db']);
  });

  it('are passed to its Step through', async () => {
    const params = { code: 'pass', programId: 'program-0' };

    const services = await renderScreen(TraceScreen, { scenario, params });

    expect(listLastRequestPaths(services)).toEqual(['backup/scores.db', 'scores.txt']);
  });
});

it.each(['Run', 'Clear'])('reports the file changes that %s discards at a prompt', async (name) => {
  const { pythonRunner } = await renderScreen(PlaygroundScreen, { params: { code: 'input()' } });
  pythonRunner.setResult('input()', {
    prompts: [{ text: 'Name? ' }],
    fileChanges: { status: 'changed', files },
  });
  await pressButton('Run');
  await pressButton('Back to the code');
  await typeCode('pass');

  await pressButton(name);

  expect(screen.getByRole('heading', { name: 'File changes not kept' })).toBeVisible();
});
