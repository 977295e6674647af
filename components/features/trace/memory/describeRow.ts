import type { TFunction } from 'i18next';

import type { MemoryDiagram, ValueRow } from '@/src/python/trace/memoryDiagram';
import type { ObjectNode, ValueNode } from '@/src/python/trace/valueNodes';

import { formatList } from '../formatList';

function listContents(node: ObjectNode, diagram: MemoryDiagram, t: TFunction): string[] {
  const { kind, omission, state, lineNumber = 0, methodNames = [] } = node;
  const contents = node.entries.map(({ label, key, value }) => {
    const name = key ? describeNode(key, diagram, t) : kind !== 'sequence' && label;
    return `${name ? `${name}: ` : ''}${describeNode(value, diagram, t)}`;
  });
  if (omission) {
    contents.splice(omission.index, 0, t('trace.memory.omittedEntries', { count: omission.count }));
  }
  if (state) contents.unshift(t(`trace.memory.state.${state}`, { lineNumber }));
  if (contents.length === 0 && kind !== 'record' && kind !== 'definition')
    return [t('trace.memory.empty')];
  return [...contents, ...methodNames];
}

function describeNode(node: ValueNode, diagram: MemoryDiagram, t: TFunction): string {
  if (node.type === 'scalar') return node.text;
  const { typeName } = node;
  const tag = diagram.tagsById.get(node.id);
  const title = tag ? t('trace.memory.description.tagged', { typeName, tag }) : typeName;
  if (node.type === 'link') return title;
  const contents = listContents(node, diagram, t).join(', ');
  return [title, node.text, contents && `(${contents})`].filter(Boolean).join(' ');
}

function hasChange(node: ValueNode): boolean {
  if (node.type !== 'object') return false;
  return node.isChanged || node.entries.some((entry) => entry.isChanged || hasChange(entry.value));
}

function formatNames({ names }: ValueRow, t: TFunction): string {
  return formatList(
    names.map(({ text }) => text),
    t,
  );
}

function describeValue(row: ValueRow, diagram: MemoryDiagram, t: TFunction): string {
  const { value } = row;
  if (value.type === 'scalar') return `${value.typeName} ${value.text}`;
  const rowIndex = diagram.rows.indexOf(row);
  const connector = diagram.connectors.find(({ sourceRowIndexes }) =>
    sourceRowIndexes.includes(rowIndex),
  );
  const targetRow = connector && diagram.rows[connector.targetRowIndex];
  if (targetRow?.type !== 'value') return describeNode(value, diagram, t);
  return t('trace.memory.description.connected', {
    typeName: value.typeName,
    names: formatNames(targetRow, t),
  });
}

/** Returns the text alternative of `row`. */
export function describeRow(row: ValueRow, diagram: MemoryDiagram, t: TFunction): string {
  const value = describeValue(row, diagram, t);
  const count = row.names.length;
  const description =
    count === 0
      ? value
      : t('trace.memory.description.names', { count, names: formatNames(row, t), value });
  const isChanged = row.names.some((name) => name.isChanged) || hasChange(row.value);
  return isChanged ? t('trace.memory.description.changed', { description }) : description;
}
