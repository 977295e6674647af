/** Bundle types of the cheat sheets. `docs/reference-content.md` describes their source. */

/** Code that runs after its section's setupCode, and at least one part of its result. */
export interface Snippet {
  code: string;
  stdin?: string;
  /** What `code` prints. */
  output?: string;
  /** `repr` of the expression on the last line of `code`. */
  value?: string;
  /** `repr` of each variable, by name, after `code`. */
  variables?: Record<string, string>;
  /** The last line of the traceback. */
  error?: string;
}

export interface CheatSheetRow extends Snippet {
  /** Unique within its sheet. */
  id: string;
  /** Names from setupCode whose objects `code` mutates. */
  changes: string[];
  /** True when the result is one sample of a result that differs between runs. */
  isResultVariable?: boolean;
  /** Inline Markdown. */
  explanation: string;
  /** The id of a lesson or a guide. */
  lessonId: string;
}

export interface CheatSheetSection {
  /** Unique within its sheet. */
  id: string;
  title: string;
  /** Runs afresh before each row. */
  setupCode?: string;
  rows: CheatSheetRow[];
  /** Inline Markdown of each "Watch out" paragraph. */
  traps: string[];
}

export interface CheatSheet {
  moduleId: string;
  sections: CheatSheetSection[];
}
