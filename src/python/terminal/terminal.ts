import AnsiParser from 'node-ansiparser';

import { MAX_OUTPUT_LENGTH } from '../limits';
import type { OutputChunk } from '../types';
import { ScreenBuffer } from './screenBuffer';
import { applyGraphicRendition, type TextStyle } from './textStyle';

const RESET_SEQUENCE = '\x1bc';

/** Each of these leaves the screen empty, whatever preceded it. */
export const CLEAR_SEQUENCES = [RESET_SEQUENCE, '\x1b[2J', '\x1b[H\x1b[J'];

/** Interprets output. The worker measures the output cap with one, and the app displays one. */
export interface Terminal {
  writeChunk: (chunk: OutputChunk) => void;
  /** Returns the number of code points on the screen. */
  getLength: () => number;
  /** Returns the screen as styled chunks, whose only control characters are `\n` and `\t`. */
  getScreen: () => OutputChunk[];
  /** Returns the chunks that bring any other Terminal to the state of this one. */
  createRedraw: () => OutputChunk[];
}

function applyControlSequence(screen: ScreenBuffer, command: string, parameters: number[]): void {
  const { row, column } = screen;
  const [firstParameter = 0, secondParameter = 0] = parameters;
  const count = Math.max(firstParameter, 1);
  switch (command) {
    case 'A':
      return screen.moveCursor(row - count, column);
    case 'B':
      return screen.moveCursor(row + count, column);
    case 'C':
      return screen.moveCursor(row, column + count);
    case 'D':
      return screen.moveCursor(row, column - count);
    case 'E':
      return screen.moveCursor(row + count, 0);
    case 'F':
      return screen.moveCursor(row - count, 0);
    case 'G':
      return screen.moveCursor(row, firstParameter - 1);
    case 'H':
    case 'f':
      return screen.moveCursor(firstParameter - 1, secondParameter - 1);
    case 'J':
      return screen.eraseInScreen(firstParameter);
    case 'K':
      return screen.eraseInLine(firstParameter);
  }
}

export function createTerminal(): Terminal {
  const screen = new ScreenBuffer();
  let style: TextStyle = {};
  let currentChunk: OutputChunk;

  function printText(text: string): void {
    const { stream, kind } = currentChunk;
    for (const character of text) screen.writeCell({ stream, text: character, kind, style });
  }

  const parser = new AnsiParser({
    inst_p: printText,
    inst_x: (character) => {
      if (character === '\t') printText(character);
      else if (character === '\r') screen.moveCursor(screen.row, 0);
      else if (character === '\b') screen.moveCursor(screen.row, screen.column - 1);
    },
    inst_c: (intermediates, parameters, command) => {
      if (intermediates) return;
      if (command === 'm') style = applyGraphicRendition(style, parameters);
      else applyControlSequence(screen, command, parameters);
    },
    inst_e: (intermediates, command) => {
      if (intermediates || command !== 'c') return;
      screen.clearScreen();
      style = {};
    },
  });

  function writeChunk(chunk: OutputChunk): void {
    currentChunk = chunk;
    style = chunk.style ?? style;
    // An answer starts a segment, so this removes only text of earlier segments.
    if (chunk.kind === 'answer') screen.removeOldestLines(MAX_OUTPUT_LENGTH);
    chunk.text.split('\n').forEach((line, index) => {
      if (index > 0) {
        // An unterminated sequence would otherwise consume all later output.
        parser.reset();
        screen.startNewLine();
      }
      parser.parse(line);
    });
  }

  return {
    writeChunk,
    getLength: () => screen.getLength(),
    getScreen: () => screen.getChunks(),
    createRedraw: () => [
      { stream: 'stdout', text: RESET_SEQUENCE },
      ...screen.getChunks(),
      { stream: 'stdout', text: `\x1b[${screen.row + 1};${screen.column + 1}H`, style },
    ],
  };
}
