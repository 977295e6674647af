import { splitExplanation } from '@/src/content/splitExplanation';
import type {
  ContentBundle,
  GlossaryEntry,
  Lesson,
  PlaygroundExample,
  Project,
} from '@/src/content/types';

import { splitCode, splitMarkdown, type Passage } from './passages';

export type SearchSource =
  | { kind: 'glossary'; item: GlossaryEntry }
  | { kind: 'lesson'; item: Lesson }
  | { kind: 'project'; item: Project }
  | { kind: 'example'; item: PlaygroundExample };

export interface Alias {
  text: string;
  /** The glossary term of the alias, such as "None" for "null". */
  canonicalName?: string;
}

export interface SearchDocument {
  source: SearchSource;
  title: string;
  /** Other names of the subject. A lesson has those of the glossary entries that it teaches. */
  aliases: Alias[];
  passages: Passage[];
}

export function listSources(bundle: ContentBundle): SearchSource[] {
  return [
    ...bundle.glossary.map((item) => ({ kind: 'glossary', item }) as const),
    ...bundle.lessons.map((item) => ({ kind: 'lesson', item }) as const),
    ...bundle.projects.map((item) => ({ kind: 'project', item }) as const),
    ...bundle.playgroundExamples.map((item) => ({ kind: 'example', item }) as const),
  ];
}

function splitLesson({ blocks }: Lesson): Passage[] {
  return blocks.flatMap((block, blockIndex) => {
    if (block.type === 'text') return splitMarkdown(block.text, { blockIndex });
    if (block.type === 'image') return splitMarkdown(block.caption, { blockIndex });
    if (block.type === 'check' || block.type === 'task') return [];
    const errorLine = block.expectedTraceback?.trimEnd().split('\n').at(-1) ?? '';
    return splitCode(`${block.code}\n${errorLine}`, { blockIndex });
  });
}

/** Omits the solution, which an excerpt must not reveal. */
function splitProject(project: Project): Passage[] {
  return [
    ...splitMarkdown(`${project.summary}\n\n${project.overview}`),
    ...project.stepDetails.flatMap(({ title }, blockIndex) =>
      splitMarkdown(`${title}. ${project.steps[blockIndex]}`, { section: 'guidance', blockIndex }),
    ),
    ...splitExplanation(project.explanation).flatMap((topic, blockIndex) =>
      splitMarkdown(topic, { section: 'explanation', blockIndex }),
    ),
    ...project.extensions.flatMap(({ title, text }, blockIndex) =>
      splitMarkdown(`${title}. ${text}`, { section: 'extensions', blockIndex }),
    ),
  ];
}

export function createDocument(source: SearchSource, glossary: GlossaryEntry[]): SearchDocument {
  const { kind, item } = source;
  switch (kind) {
    case 'glossary': {
      const passages = splitMarkdown(item.definition);
      return {
        source,
        title: item.term,
        aliases: item.aliases.map((text) => ({ text })),
        passages,
      };
    }
    case 'lesson': {
      const aliases = glossary
        .filter((entry) => entry.lessonId === item.id)
        .flatMap((entry) =>
          [entry.term, ...entry.aliases].map((text) => ({ text, canonicalName: entry.term })),
        );
      return { source, title: item.title, aliases, passages: splitLesson(item) };
    }
    case 'project':
      return { source, title: item.title, aliases: [], passages: splitProject(item) };
    case 'example': {
      const passages = [...splitMarkdown(item.summary), ...splitCode(item.code)];
      return { source, title: item.title, aliases: [{ text: item.topic }], passages };
    }
  }
}
