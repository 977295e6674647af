declare module 'node-ansiparser' {
  interface Handlers {
    /** Printable text. */
    inst_p: (text: string) => void;
    /** A control character. */
    inst_x: (character: string) => void;
    /** A control sequence, `ESC [`. An omitted parameter is 0. */
    inst_c: (intermediates: string, parameters: number[], finalCharacter: string) => void;
    /** Any other escape sequence. */
    inst_e: (intermediates: string, finalCharacter: string) => void;
  }

  export default class AnsiParser {
    constructor(handlers: Handlers);
    /** A sequence can span calls. */
    parse(text: string): void;
    /** Discards an unfinished sequence. */
    reset(): void;
  }
}
