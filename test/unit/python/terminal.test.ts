import {
  createScreenRenderer,
  renderScreen,
  renderScreenText,
} from '@/src/python/terminal/renderScreen';
import { createTerminal } from '@/src/python/terminal/terminal';
import type { OutputChunk } from '@/src/python/types';

function createChunk(text: string, kind?: OutputChunk['kind']): OutputChunk {
  return { stream: 'stdout', text, kind };
}

describe('the text of the screen', () => {
  it.each([
    ['overwrites after a carriage return', 'Saving 50%\rDone', 'Doneng 50%'],
    ['overwrites after backspaces', 'cart\b\bve', 'cave'],
    ['stops a backspace at the start of the line', 'a\n\b\bb', 'a\nb'],
    ['overwrites an emoji whole', '🐍\ra', 'a'],
    ['reads CRLF as one line break', 'a\r\nb', 'a\nb'],
    ['keeps a tab', 'a\tb', 'a\tb'],
    ['erases to the end of the line', 'abc\r\x1b[Kd', 'd'],
    ['erases to the start of the line', 'abc\b\b\x1b[1K', '  c'],
    ['erases the previous line', 'a\nbcd\n\x1b[A\x1b[2Ke', 'a\ne'],
    ['clears with home and erase below', 'a\nb\n\x1b[H\x1b[Jc', 'c'],
    ['clears with erase all', 'a\nb\n\x1b[2J\x1b[1;1Hc', 'c'],
    ['clears with a reset', 'a\nb\n\x1bcc', 'c'],
    ['pads up to a cursor position', '\x1b[2;3Ha', '\n  a'],
    ['limits the padding', '\x1b[999999Ca', `${' '.repeat(200)}a`],
    ['drops other sequences', '\x1b[?25l\x1b]0;title\x07\x1b[6n\x1b(B\x07a', 'a'],
    ['ends an unterminated sequence with its line', '\x1b]title\na', '\na'],
  ])('%s', (_title, text, expected) => {
    expect(renderScreenText([createChunk(text)])).toBe(expected);
  });

  it('reads a sequence that spans chunks', () => {
    expect(renderScreenText([createChunk('a\x1b['), createChunk('2Jb')])).toBe('b');
  });

  it('puts a truncation on a line of its own', () => {
    const chunks = [createChunk('a'), createChunk('…', 'truncation'), createChunk('b')];

    expect(renderScreenText(chunks)).toBe('a\n…\nb');
  });

  it('removes the oldest lines past 10,000 code points at an answer', () => {
    const text = 'x\n'.repeat(5_000);

    expect(renderScreenText([createChunk(`old\n${text}`), createChunk('a', 'answer')])).toBe(
      `${text}a`,
    );
  });
});

describe('the style of the screen', () => {
  it.each([
    ['31', { color: 'red' }],
    ['92', { color: 'green' }],
    ['90', { color: 'grey' }],
    ['31;37', {}],
    ['31;39', {}],
    ['1;34', { color: 'blue', isBold: true }],
    ['1;22', {}],
    ['1;31;0', {}],
    ['43', { backgroundColor: 'yellow' }],
    ['38;5;201', { color: 'magenta' }],
    ['38;2;0;200;210;1', { color: 'cyan', isBold: true }],
    ['4;5', {}],
  ])('after ESC [ %s m is %j', (parameters, expected) => {
    expect(renderScreen([createChunk(`\x1b[${parameters}ma`)])[0]?.style).toEqual(expected);
  });
});

it('redraws the text, cursor and style on another terminal', () => {
  const terminal = createTerminal();
  terminal.writeChunk(createChunk('abc\b\x1b[31m'));

  const screen = renderScreen([createChunk('old\n'), ...terminal.createRedraw(), createChunk('d')]);

  expect(screen).toEqual([
    { stream: 'stdout', text: 'ab', style: {} },
    { stream: 'stdout', text: 'd', style: { color: 'red' } },
  ]);
});

describe('createScreenRenderer', () => {
  const firstChunk = createChunk('a');

  it('continues a list that has grown', () => {
    const render = createScreenRenderer();
    render([firstChunk]);

    expect(render([firstChunk, createChunk('b')])).toMatchObject([{ text: 'ab' }]);
  });

  it('starts again for another list', () => {
    const render = createScreenRenderer();
    render([firstChunk]);

    expect(render([createChunk('b')])).toMatchObject([{ text: 'b' }]);
  });
});
