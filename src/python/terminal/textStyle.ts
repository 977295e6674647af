export type TerminalColor = 'red' | 'green' | 'yellow' | 'blue' | 'magenta' | 'cyan' | 'grey';

export interface TextStyle {
  color?: TerminalColor;
  backgroundColor?: TerminalColor;
  isBold?: boolean;
}

/**
 * The bits of an index are red, green and blue. Black and white would each be invisible in one
 * theme, so they select the default colour.
 */
const BASIC_COLORS = [undefined, 'red', 'green', 'yellow', 'blue', 'magenta', 'cyan'] as const;

/** Returns the colour with the nearest hue. `channels` are red, green and blue, on any scale. */
function getNearestColor(channels: number[]): TerminalColor {
  const midpoint = (Math.min(...channels) + Math.max(...channels)) / 2;
  const index = channels.reduce((sum, value, bit) => (value > midpoint ? sum + 2 ** bit : sum), 0);
  return BASIC_COLORS[index] ?? 'grey';
}

/** The palette has 8 basic colours, 8 bright ones, a 6 x 6 x 6 cube and 24 greys. */
function getPaletteColor(index: number): TerminalColor | undefined {
  if (index === 8 || index >= 232) return 'grey';
  if (index < 16) return BASIC_COLORS[index % 8];
  return getNearestColor([36, 6, 1].map((weight) => Math.floor((index - 16) / weight) % 6));
}

/** Removes `5;index` or `2;red;green;blue` from the start of `parameters`. */
function takeExtendedColor(parameters: number[]): TerminalColor | undefined {
  return parameters.shift() === 5
    ? getPaletteColor(parameters.shift() ?? 0)
    : getNearestColor(parameters.splice(0, 3));
}

/** Returns the colour of a foreground `code`: 30 to 39, or 90 to 97. */
function takeColor(code: number, parameters: number[]): TerminalColor | undefined {
  if (code === 38) return takeExtendedColor(parameters);
  if (code === 39) return undefined;
  return getPaletteColor(code >= 90 ? code - 90 + 8 : code - 30);
}

function isForegroundCode(code: number): boolean {
  return (code >= 30 && code <= 39) || (code >= 90 && code <= 97);
}

/** Returns `initialStyle` after the sequence `ESC [ parameters m`. Other attributes are dropped. */
export function applyGraphicRendition(initialStyle: TextStyle, parameters: number[]): TextStyle {
  const queue = [...parameters];
  let style = { ...initialStyle };
  for (let code = queue.shift(); code !== undefined; code = queue.shift()) {
    if (code === 0) style = {};
    else if (code === 1) style.isBold = true;
    else if (code === 22) style.isBold = undefined;
    else if (isForegroundCode(code)) style.color = takeColor(code, queue);
    else if (isForegroundCode(code - 10)) style.backgroundColor = takeColor(code - 10, queue);
  }
  return style;
}
