import type { SourceBlock } from './passages';

export interface Alias {
  text: string;
  /** The glossary term of the alias, such as "None" for "null". */
  canonicalName?: string;
}

/** The searchable text of a source. */
export interface SearchDocument {
  /** The kind of source and its location, such as "Lesson · Lists". */
  label: string;
  /** Empty for a row of a cheat sheet. */
  title: string;
  /** Other names of the subject. A lesson has those of the glossary entries that it teaches. */
  aliases?: Alias[];
  /** Like aliases, but never shown, and weaker unless they are repeated. */
  keywords?: string[];
  /** Markdown that describes the whole source. */
  summary?: string;
  blocks: SourceBlock[];
}
