import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import {
  PlaygroundScreen,
  PlaygroundTabScreen,
} from '@/components/features/playground/PlaygroundScreen';
import type { StubRunResult } from '@/dev/fakes/fakePythonRunner';
import { typeCode } from '@/test/support/editor';
import { pressButton } from '@/test/support/interactions';
import { flushUpdates } from '@/test/support/renderApp';
import { onNavigate, renderScreen } from '@/test/support/renderScreen';
import { advanceTime } from '@/test/support/time';

const CODE = 'input()';
const TWO_PROMPTS = { prompts: [{ text: 'Name? ' }, { text: 'Town? ' }] };
const LOGIN = { prompts: [{ text: 'Name? ' }, { text: 'PIN? ', isMasked: true }] };

async function renderRun(result: StubRunResult, stdin = '', buttonName = 'Run') {
  const { pythonRunner } = await renderScreen(PlaygroundScreen, { params: { code: CODE, stdin } });
  pythonRunner.setResult(CODE, result);
  await pressButton(buttonName);
  return pythonRunner;
}

function getAnswerField() {
  return screen.getByLabelText(/^Your (hidden )?answer$/);
}

function getOutput() {
  return screen.getByTestId('program-output');
}

function submitAnswer(text: string) {
  fireEvent.changeText(getAnswerField(), text);
  fireEvent(getAnswerField(), 'submitEditing');
}

async function sendAnswers(...answers: string[]) {
  for (const answer of answers) {
    submitAnswer(answer);
    await flushUpdates();
  }
}

describe('the answer bar', () => {
  it('sends an empty answer', async () => {
    await renderRun(TWO_PROMPTS);
    await pressButton('Send');

    expect(getOutput()).toHaveTextContent('Name? Town?');
  });

  it('queues an answer that is sent between two prompts', async () => {
    await renderRun(TWO_PROMPTS);
    submitAnswer('Ada');
    await sendAnswers('Leeds');

    expect(getOutput()).toHaveTextContent('Name? Ada Town? Leeds');
  });

  it('sends each pasted line as one answer', async () => {
    await renderRun(TWO_PROMPTS);
    await sendAnswers('Ada\r\nLeeds\r\n');

    expect(getOutput()).toHaveTextContent('Name? Ada Town? Leeds');
  });

  it('refuses an answer over 1,000 code points without truncating it', async () => {
    await renderRun(TWO_PROMPTS);
    await sendAnswers('🐍'.repeat(1002));

    expect(screen.getByText(/up to 1,000 characters. Remove 2 /)).toBeVisible();
    expect(getAnswerField()).toHaveDisplayValue('🐍'.repeat(1002));
  });

  it('masks the answer to getpass', async () => {
    await renderRun(LOGIN);
    await sendAnswers('Ada');

    expect(getAnswerField()).toHaveProp('secureTextEntry', true);
  });

  it('mounts a new field for getpass', async () => {
    await renderRun(LOGIN);
    const multilineField = getAnswerField();
    await sendAnswers('Ada');

    expect(getAnswerField() === multilineField).toBe(false);
  });
});

describe('the console', () => {
  it('announces the plain text since the last answer', async () => {
    await renderRun({ prompts: [{ text: 'Guess: ' }, { text: '\x1b[31mToo high\nGuess: ' }] });
    await sendAnswers('50');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Too high\nGuess:');
  });

  it('ends the input', async () => {
    await renderRun(TWO_PROMPTS);
    await pressButton('End input');

    expect(screen.getByText('Finished')).toBeVisible();
  });

  it('keeps an unsent answer while it is closed', async () => {
    await renderRun(TWO_PROMPTS);
    fireEvent.changeText(getAnswerField(), 'Ad');
    await pressButton('Back to the code');
    await pressButton('Answer');

    expect(getAnswerField()).toHaveDisplayValue('Ad');
  });

  it("closes on Android's Back in a screen that Back does not remove", async () => {
    const { pythonRunner } = await renderScreen(PlaygroundTabScreen);
    pythonRunner.setResult(CODE, TWO_PROMPTS);
    await typeCode(CODE);
    await pressButton('Run');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Answer' })).toBeVisible();
  });
});

describe('a Playground run', () => {
  it('is replaced at a prompt by a run of edited code', async () => {
    await renderRun(TWO_PROMPTS);
    await pressButton('Back to the code');
    await typeCode('print(sum(range(5)))');
    await pressButton('Run');

    expect(getOutput()).toHaveTextContent('10');
  });

  it('ignores the stdin field on Play it yourself', async () => {
    const { requests } = await renderRun({}, 'Ada', 'Play it yourself');

    expect(requests).toMatchObject([{ stdin: '' }]);
  });

  it('does not start with stdin over 5,000 code points', async () => {
    const { requests } = await renderRun({}, 'x'.repeat(5003));

    expect(screen.getByRole('alert', { name: /5,000 characters. Remove 3 / })).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('appends its answers to the stdin field, except a masked one', async () => {
    await renderRun(LOGIN, 'first');
    await sendAnswers('Ada', '1234');
    await pressButton('Keep these answers');

    expect(screen.getByLabelText('Input')).toHaveProp('value', 'first\nAda');
  });

  it('is not replayed by Step through after an edit of the stdin field', async () => {
    await renderRun({});
    fireEvent.changeText(screen.getByLabelText('Input'), 'Bo');
    await pressButton('Step through');

    expect(onNavigate.mock.lastCall).toMatchObject([{ params: { stdin: 'Bo\n' } }]);
  });

  it('can be repeated for a minute after a timeout that was mostly asleep', async () => {
    const { requests } = await renderRun({ neverReturns: true, wasMostlyAsleep: true });
    await advanceTime(5000);
    await pressButton('Let it run for a minute');

    expect(requests.at(-1)?.timeLimitMs).toBe(60_000);
  });
});
