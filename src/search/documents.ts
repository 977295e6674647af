import type { Catalog } from '@/src/content/catalog';
import { splitExplanation } from '@/src/content/splitExplanation';
import type { ContentBlock, GlossaryEntry, Project } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import type { ProjectSection } from '@/src/navigation/projectSections';

import type { Alias, SearchDocument } from './documentTypes';
import type { SourceBlock } from './passages';
import { createRowDocument, createSheetDocument } from './sheetDocuments';
import type { SearchSource } from './sources';

function listLessonBlocks(blocks: ContentBlock[]): SourceBlock[] {
  return blocks.flatMap<SourceBlock>((block, blockIndex) => {
    const anchor = { blockIndex };
    if (block.type === 'text') return { format: 'markdown', text: block.text, anchor };
    if (block.type === 'image') return { format: 'markdown', text: block.caption, anchor };
    if (block.type === 'check' || block.type === 'task') return [];
    const errorLine = block.expectedTraceback?.trimEnd().split('\n').at(-1) ?? '';
    return { format: 'code', text: `${block.code}\n${errorLine}`, anchor };
  });
}

/** Omits the solution, which an excerpt must not reveal. */
function listProjectBlocks(project: Project): SourceBlock[] {
  const sectionTexts: [ProjectSection, string[]][] = [
    ['overview', [project.overview]],
    [
      'guidance',
      project.stepDetails.map(({ title }, index) => `${title}. ${project.steps[index]}`),
    ],
    ['explanation', splitExplanation(project.explanation)],
    ['extensions', project.extensions.map(({ title, text }) => `${title}. ${text}`)],
  ];
  return sectionTexts.flatMap(([section, texts]) =>
    texts.map<SourceBlock>((text, blockIndex) => ({
      format: 'markdown',
      text,
      anchor: { section, blockIndex },
    })),
  );
}

function listLessonAliases(lessonId: string, glossary: GlossaryEntry[]): Alias[] {
  return glossary
    .filter((entry) => entry.lessonId === lessonId)
    .flatMap(({ term, aliases }) =>
      [term, ...aliases].map((text) => ({ text, canonicalName: term })),
    );
}

export function createDocument(source: SearchSource, catalog: Catalog): SearchDocument {
  const { kind, item } = source;
  switch (kind) {
    case 'glossary':
      return {
        label: t('search.kind.glossary'),
        title: item.term,
        aliases: item.aliases.map((text) => ({ text })),
        summary: item.definition,
        blocks: [],
      };
    case 'lesson':
      return {
        label: t('search.kind.lesson', { module: catalog.getModule(item.moduleId).title }),
        title: item.title,
        aliases: listLessonAliases(item.id, catalog.glossary),
        blocks: listLessonBlocks(item.blocks),
      };
    case 'module':
      return {
        label: t('search.kind.module', { order: item.order }),
        title: item.title,
        summary: item.summary,
        blocks: [],
      };
    case 'sheet':
      return createSheetDocument(item, catalog.getModule(item.moduleId));
    case 'row':
      return createRowDocument(source, catalog.getModule(source.moduleId));
    case 'guide':
      return {
        label: t('search.kind.guide'),
        title: item.title,
        summary: item.summary,
        blocks: listLessonBlocks(item.blocks),
      };
    case 'challenge':
      // Only the task: an excerpt must not reveal the solution, a hint or a hidden case.
      return {
        label: t('search.kind.challenge', { module: catalog.getModule(item.moduleId).title }),
        title: item.title,
        blocks: [{ format: 'markdown', text: item.task }],
      };
    case 'project':
      return {
        label: t('search.kind.project'),
        title: item.title,
        summary: item.summary,
        blocks: listProjectBlocks(item),
      };
    case 'example':
      return {
        label: t('search.kind.example'),
        title: item.title,
        aliases: [{ text: item.topic }],
        summary: item.summary,
        blocks: [{ format: 'code', text: item.code }],
      };
  }
}
