/** Types of the bundle's lesson tasks. */

interface TaskFields {
  id: string;
  lessonId: string;
  /** One sentence of inline Markdown. */
  goal: string;
  code: string;
  /** `code` with its gaps filled or its line repaired. It ends within MAX_STEP_COUNT steps. */
  solutionCode: string;
  stdin?: string;
  /** What solutionCode prints, including the prompts and echoes of `input()`. */
  expectedOutput: string;
  /** Inline Markdown, shown after a wrong answer. */
  hint: string;
  /** Inline Markdown. */
  explanation: string;
}

/** `code` has one to three gaps. Any filling that prints expectedOutput and succeeds is correct. */
export interface BlanksTask extends TaskFields {
  kind: 'blanks';
  /** In display order. Each entry fills one gap, so a token that is needed twice is listed twice. */
  tokens: string[];
  /** The intended token of each gap. */
  answers: string[];
}

export interface FaultyLineTask extends TaskFields {
  kind: 'faultyLine';
  /** 1-based line of `code` that a repair replaces. */
  lineNumber: number;
  /** Whole lines with their indentation, in display order. */
  repairs: string[];
  correctIndex: number;
  /** What `code` prints, which may be empty. */
  actualOutput: string;
  /** The last line of the traceback, when `code` raises an exception. */
  actualError?: string;
}

export interface PredictionTask extends TaskFields {
  kind: 'prediction';
}

export type Task = BlanksTask | FaultyLineTask | PredictionTask;
