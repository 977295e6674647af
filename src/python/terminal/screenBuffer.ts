import { mergeChunks } from '../chunks';
import type { OutputChunk } from '../types';

/** One code point with its format. */
type Cell = OutputChunk;

const BLANK_CELL: Cell = { stream: 'stdout', text: ' ', style: {} };

/** How far the cursor can move past the text, which bounds the padding of one write. */
const MAX_PADDING_LENGTH = 200;

/** The parameter of an erase sequence. Any other value erases on both sides of the cursor. */
const ERASE_AFTER_CURSOR = 0;
const ERASE_BEFORE_CURSOR = 1;

/** A line break takes the format of the cell before it, so that lines of one format form one chunk. */
function createLineBreak({ stream, style }: Cell = BLANK_CELL): Cell {
  return { stream, text: '\n', style: style?.backgroundColor ? {} : style };
}

/** Lines of cells with a cursor. It has no fixed size: row 0 is the oldest line. */
export class ScreenBuffer {
  row = 0;
  column = 0;
  private lines: Cell[][] = [[]];
  private cellCount = 0;

  /** Returns the number of code points, line breaks included. */
  getLength(): number {
    return this.cellCount + this.lines.length - 1;
  }

  /** Omits the empty lines that follow both the text and the cursor. */
  getChunks(): OutputChunk[] {
    const lastTextRow = this.lines.findLastIndex((line) => line.length > 0);
    const chunks: OutputChunk[] = [];
    this.lines.slice(0, Math.max(lastTextRow, this.row) + 1).forEach((line, row) => {
      if (row > 0) chunks.push(createLineBreak(chunks.at(-1)));
      for (const cell of line) chunks.push(cell);
    });
    return mergeChunks(chunks);
  }

  /** A truncation cell gets a line of its own, below all text. */
  writeCell(cell: Cell): void {
    if (cell.kind === 'truncation' || this.lines[this.row]?.[0]?.kind === 'truncation') {
      this.moveCursor(this.lines.length - (this.lines.at(-1)?.length === 0 ? 1 : 0), 0);
    }
    const line = this.getCursorLine();
    this.cellCount += Math.max(0, this.column + 1 - line.length);
    while (line.length < this.column) line.push(BLANK_CELL);
    line[this.column++] = cell;
  }

  startNewLine(): void {
    this.moveCursor(this.row + 1, 0);
    this.getCursorLine();
  }

  moveCursor(row: number, column: number): void {
    this.row = Math.max(0, Math.min(row, this.lines.length + MAX_PADDING_LENGTH));
    const lineLength = this.lines[this.row]?.length ?? 0;
    this.column = Math.max(0, Math.min(column, lineLength + MAX_PADDING_LENGTH));
  }

  eraseInLine(mode: number): void {
    const line = this.lines[this.row] ?? [];
    if (mode === ERASE_BEFORE_CURSOR) line.fill(BLANK_CELL, 0, this.column + 1);
    else this.cellCount -= line.splice(mode === ERASE_AFTER_CURSOR ? this.column : 0).length;
  }

  eraseInScreen(mode: number): void {
    if (mode === ERASE_AFTER_CURSOR) this.removeLines(this.row + 1, Infinity);
    else if (mode === ERASE_BEFORE_CURSOR) this.removeOldestLines(0);
    else this.clearScreen();
    this.eraseInLine(mode);
  }

  clearScreen(): void {
    this.lines = [[]];
    this.cellCount = 0;
    this.moveCursor(0, 0);
  }

  /** Removes lines above the cursor, oldest first, until the length is at most `maxLength`. */
  removeOldestLines(maxLength: number): void {
    while (this.getLength() > maxLength && this.row > 0 && this.lines.length > 1) {
      this.removeLines(0, 1);
      this.row--;
    }
  }

  private removeLines(startRow: number, count: number): void {
    for (const line of this.lines.splice(startRow, count)) this.cellCount -= line.length;
  }

  /** Adds empty lines if the cursor is below the text. */
  private getCursorLine(): Cell[] {
    while (this.lines.length < this.row) this.lines.push([]);
    return (this.lines[this.row] ??= []);
  }
}
