import type { CheatSheet } from '@/src/content/cheatSheetTypes';
import type { Module } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

import type { SearchDocument } from './documentTypes';
import type { SourceBlock } from './passages';
import type { RowSource } from './sources';

const CALLEE_PATTERN = /\w+(?=\()/g;
const METHOD_PATTERN = /\.\w+(?=\()/g;
const INLINE_NAME_PATTERN = /`[\w.@]{2,}`/g;

/** A sheet that calls this many different methods is also found as "<title> methods". */
const MIN_METHOD_COUNT = 8;

export function createSheetDocument({ sections }: CheatSheet, module: Module): SearchDocument {
  const rows = sections.flatMap((section) => section.rows);
  const methods = new Set(rows.flatMap(({ code }) => code.match(METHOD_PATTERN) ?? []));
  const subjects = methods.size >= MIN_METHOD_COUNT ? module.title.split(' and ') : [];
  return {
    label: t('search.kind.sheet', { order: module.order }),
    title: t('reference.sheet.programName', { title: module.title }),
    aliases: subjects.map((title) => ({ text: t('search.sheetMethods', { title }) })),
    summary: sections.map(({ title }) => title).join(' · '),
    blocks: sections.flatMap(({ id, traps }) =>
      traps.map<SourceBlock>((text) => ({
        format: 'markdown',
        text,
        anchor: { trapSectionId: id },
      })),
    ),
  };
}

export function createRowDocument({ item, section }: RowSource, module: Module): SearchDocument {
  const { id, code, error = '', explanation } = item;
  const callees = new Set(code.match(CALLEE_PATTERN));
  const inlineNames = new Set(explanation.match(INLINE_NAME_PATTERN));
  return {
    label: t('search.kind.row', { module: module.title }),
    title: '',
    keywords: [id, ...callees, ...inlineNames],
    summary: explanation,
    blocks: [
      { format: 'code', text: `${code}\n${error}` },
      { format: 'markdown', text: section.title },
    ],
  };
}
