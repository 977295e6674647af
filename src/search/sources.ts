import type { CheatSheet, CheatSheetRow, CheatSheetSection } from '@/src/content/cheatSheetTypes';
import { isChallenge } from '@/src/content/exercises';
import type { Challenge } from '@/src/content/exerciseTypes';
import type {
  ContentBundle,
  GlossaryEntry,
  Guide,
  Lesson,
  Module,
  PlaygroundExample,
  Project,
} from '@/src/content/types';

export interface RowSource {
  kind: 'row';
  item: CheatSheetRow;
  section: CheatSheetSection;
  moduleId: string;
  /** The index of the row's sheet, in course order. */
  sheetIndex: number;
}

export type SearchSource =
  | { kind: 'glossary'; item: GlossaryEntry }
  | { kind: 'lesson'; item: Lesson }
  | { kind: 'module'; item: Module }
  | { kind: 'sheet'; item: CheatSheet }
  | RowSource
  | { kind: 'guide'; item: Guide }
  | { kind: 'challenge'; item: Challenge }
  | { kind: 'project'; item: Project }
  | { kind: 'example'; item: PlaygroundExample };

function listRowSources({ moduleId, sections }: CheatSheet, sheetIndex: number): RowSource[] {
  return sections.flatMap((section) =>
    section.rows.map((item) => ({ kind: 'row', item, section, moduleId, sheetIndex }) as const),
  );
}

/** The search index refers to a source by its index in this list. */
export function listSources(bundle: ContentBundle): SearchSource[] {
  return [
    ...bundle.glossary.map((item) => ({ kind: 'glossary', item }) as const),
    ...bundle.lessons.map((item) => ({ kind: 'lesson', item }) as const),
    ...bundle.modules.map((item) => ({ kind: 'module', item }) as const),
    ...bundle.cheatSheets.map((item) => ({ kind: 'sheet', item }) as const),
    ...bundle.cheatSheets.flatMap(listRowSources),
    ...bundle.guides.map((item) => ({ kind: 'guide', item }) as const),
    ...bundle.exercises.filter(isChallenge).map((item) => ({ kind: 'challenge', item }) as const),
    ...bundle.projects.map((item) => ({ kind: 'project', item }) as const),
    ...bundle.playgroundExamples.map((item) => ({ kind: 'example', item }) as const),
  ];
}

/** Returns a key that is unique among all sources, such as `lesson:slicing` or `row:lists/pop`. */
export function getSourceKey(source: SearchSource): string {
  if (source.kind === 'sheet') return `sheet:${source.item.moduleId}`;
  if (source.kind === 'row') return `row:${source.moduleId}/${source.item.id}`;
  return `${source.kind}:${source.item.id}`;
}
