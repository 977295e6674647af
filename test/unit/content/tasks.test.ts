import { convertTask } from '@/scripts/content/bundle/convertTask';
import { checkDuplicateTasks } from '@/scripts/content/checks/checkDuplicatePrograms';
import { checkFillings, checkTask } from '@/scripts/content/checks/checkTask';
import { listFillings } from '@/scripts/content/source/tasks';
import { fillGaps } from '@/src/content/gaps';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';
import {
  createContext,
  createFakeInterpreter,
  createQuestion,
  formatViolations,
  LOCATION,
} from '@/test/unit/content/fixtures';

const PREDICTION = {
  id: 'sample',
  lessonId: 'printing',
  kind: 'prediction',
  goal: 'Print one.',
  code: 'print(1)',
  expectedOutput: '1',
  hint: 'Read the argument.',
  explanation: 'It prints its argument.',
  location: LOCATION,
};
const BLANKS = {
  ...PREDICTION,
  kind: 'blanks',
  code: 'print(____)',
  answers: ['1'],
  distractors: ['2', '3'],
};
const FAULTY_LINE = {
  ...PREDICTION,
  kind: 'faultyLine',
  code: 'print(one)',
  actualOutput: '',
  actualError: "NameError: name 'one' is not defined. Did you mean: 'None'?",
  lineNumber: 1,
  repair: 'print(1)',
  distractors: ['print("one")'],
};

const { runRequest } = setUpNodeRunner();

function createPythonContext(features = []) {
  return createContext({ ...createFakeInterpreter(undefined, features), runCode: runRequest });
}

describe('checkTask', () => {
  async function reportTask(task, features = []) {
    return formatViolations(await checkTask(task, createPythonContext(features)));
  }

  it.each([PREDICTION, BLANKS, FAULTY_LINE])('accepts a valid $kind task', async (task) => {
    expect(await reportTask(task)).toBe('');
  });

  it.each([
    ['output: Mismatch', { expectedOutput: '2' }],
    ['goal: Expected 1 sentence, found 2', { goal: 'Read it. Then type.' }],
    ['The solution does not end within 1000 steps', { code: 'for _ in range(999):\n  pass' }],
    ['Expected 1 to 20 characters, found 21', { expectedOutput: 'a'.repeat(21) }],
    ['found "1\\n2"', { expectedOutput: '1\n2' }],
    ['found "1  2"', { expectedOutput: '1  2' }],
    ['found "20°"', { expectedOutput: '20°' }],
  ])('reports for a prediction: %s', async (expected, overrides) => {
    expect(await reportTask({ ...PREDICTION, ...overrides })).toContain(expected);
  });

  it.each([
    ['output: Mismatch', { answers: ['4'] }],
    ['Expected 3 to 6 answers and distractors, found 7', { distractors: [...'234567'] }],
  ])('reports for blanks: %s', async (expected, overrides) => {
    expect(await reportTask({ ...BLANKS, ...overrides })).toContain(expected);
  });

  it.each([
    ['actualOutput: Mismatch', { actualOutput: 'one' }],
    ['actualError: Mismatch', { actualError: undefined }],
    ['Passes without a repair', { code: 'print("1")' }],
    ['The faulty program does not end within 1000 steps', { code: 'while True: pass' }],
    ['distractors[0]: "print("1")" also prints expectedOutput', { distractors: ['print("1")'] }],
    ['distractors[0]: "  print(2)" raises IndentationError', { distractors: ['  print(2)'] }],
    ['Repeats a distractor or the faulty line', { distractors: ['print(one)'] }],
  ])('reports for a faulty line: %s', async (expected, overrides) => {
    expect(await reportTask({ ...FAULTY_LINE, ...overrides })).toContain(expected);
  });

  it('reports a feature of a later lesson', async () => {
    expect(await reportTask(PREDICTION, ['input()'])).toContain('lesson "input" introduces later');
  });
});

describe('checkFillings', () => {
  async function reportFillings(overrides) {
    return formatViolations(
      await checkFillings({ ...BLANKS, ...overrides }, createPythonContext()),
    );
  }

  it('accepts a task whose other fillings miss the goal', async () => {
    expect(await reportFillings({})).toBe('');
  });

  it('reports a task in which half of the other fillings reach the goal', async () => {
    expect(await reportFillings({ distractors: ['"1"', '2'] })).toContain('found 1: [["\\"1\\""]]');
  });

  it('gives stdin to every filling', async () => {
    const task = { code: '____', stdin: '1', answers: ['print(1)'], distractors: ['input()', '1'] };
    expect(await reportFillings(task)).toContain('[["input()"]]');
  });
});

describe('listFillings', () => {
  it('repeats a token only as often as it is listed', () => {
    expect(listFillings(['a', 'a', 'b'], 2)).toEqual([
      ['a', 'a'],
      ['a', 'b'],
      ['b', 'a'],
    ]);
  });
});

describe('fillGaps', () => {
  it('inserts the tokens literally and in order', () => {
    expect(fillGaps('print(____, ____)', ["'$'", '2'])).toBe("print('$', 2)");
  });
});

describe('convertTask', () => {
  const ids = Array.from({ length: 30 }, (_, index) => `task-${index}`);

  it('puts a single answer at any index', () => {
    const indexes = ids.map((id) => convertTask({ ...BLANKS, id }).tokens.indexOf('1'));
    expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
  });

  it('never starts the tokens with several answers in order', () => {
    const task = { ...BLANKS, answers: ['1', '2'], distractors: ['3'] };
    expect(ids.map((id) => convertTask({ ...task, id }).tokens.join(''))).not.toContain('123');
  });

  it('sets correctIndex to the shuffled index of the repair', () => {
    const tasks = ids.map((id) => convertTask({ ...FAULTY_LINE, id }));
    const repairs = tasks.map((task) => task.repairs[task.correctIndex]);
    expect(new Set(repairs)).toEqual(new Set(['print(1)']));
  });
});

describe('checkDuplicateTasks', () => {
  const task = { ...PREDICTION, code: 'ages = [1, 2]\nprint(f"{max(ages)}")' };
  const renamedCode = 'sizes = [30, 4.5]\nprint(f"{max(sizes)}")';

  it('reports a task with only its names and numbers changed', () => {
    expect(checkDuplicateTasks([task, { ...task, code: renamedCode }], [])).toHaveLength(1);
  });

  it('reports a task whose solution is the program of a question', () => {
    expect(checkDuplicateTasks([BLANKS], [createQuestion()])).toHaveLength(1);
  });

  it('accepts a task that calls another built-in', () => {
    const code = renamedCode.replace('max', 'min');
    expect(checkDuplicateTasks([task, { ...task, code }], [])).toEqual([]);
  });
});
