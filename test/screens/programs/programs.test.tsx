import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { ProgramsScreen } from '@/components/features/programs/ProgramsScreen';
import { pressButton } from '@/test/support/interactions';
import { renderScreen } from '@/test/support/renderScreen';
import { advanceTime } from '@/test/support/time';

async function selectAction(programName: string, actionName: string) {
  await pressButton(`Options for ${programName}`);
  await pressButton(actionName);
}

function queryRow(programName: string) {
  return screen.queryByRole('button', { name: `Options for ${programName}` });
}

async function submitName(text: string) {
  await selectAction('Quiz scores', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  await pressButton('Save');
}

beforeEach(() => renderScreen(ProgramsScreen, { scenario: 'fourPrograms' }));

describe('My programs', () => {
  it('renames a program to one line of the pasted text', async () => {
    await submitName(' Dice\u200B\r\n\tgame ');

    expect(screen.getByText('Dice game', { normalizer: (text) => text })).toBeVisible();
  });

  it.each([
    ['blank', ' \u200B', 'Type a name for this program.'],
    ['long', '🐍'.repeat(62), 'A name can have up to 60 characters. Remove 2.'],
  ])('refuses a %s name', async (_name, text, expectedMessage) => {
    await submitName(text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('duplicates a program with its files', async () => {
    await selectAction('Quiz scores', 'Duplicate');

    expect(
      screen.getByRole('button', { name: 'Quiz scores copy, Today, 3 lines, 2 files' }),
    ).toBeVisible();
  });

  it('copies the code of a program', async () => {
    const copySpy = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);

    await selectAction('Program 1', 'Copy all');

    expect(copySpy).toHaveBeenCalledWith('print("Hello!")');
  });

  it('undoes two deletions in a row', async () => {
    await selectAction('Quiz scores', 'Delete');
    await selectAction('Star', 'Delete');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(queryRow('Quiz scores')).toBeVisible();
    expect(queryRow('Star')).toBeVisible();
  });

  it('makes a deletion final after 10 s', async () => {
    await selectAction('Quiz scores', 'Delete');

    await advanceTime(10_000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    expect(queryRow('Quiz scores')).toBeNull();
  });
});
