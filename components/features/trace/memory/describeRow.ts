import { t } from '@/src/i18n/i18n';
import type { MemoryDiagram, ValueRow } from '@/src/python/trace/memoryDiagram';
import type { ObjectNode, ValueNode } from '@/src/python/trace/valueNodes';

import { formatList } from '../formatList';
import { isEmptyContainer } from './objectNodes';

function listContents(node: ObjectNode, diagram: MemoryDiagram): string[] {
  if (isEmptyContainer(node)) return [t('trace.memory.empty')];

  const { kind, omission, state, lineNumber = 0, methodNames = [] } = node;
  const contents = node.entries.map(({ label, key, value }) => {
    const name = key ? describeNode(key, diagram) : kind !== 'sequence' && label;
    return `${name ? `${name}: ` : ''}${describeNode(value, diagram)}`;
  });
  if (omission) {
    contents.splice(omission.index, 0, t('trace.memory.omittedEntries', { count: omission.count }));
  }
  if (state) contents.unshift(t(`trace.memory.state.${state}`, { lineNumber }));
  return [...contents, ...methodNames];
}

function describeNode(node: ValueNode, diagram: MemoryDiagram): string {
  if (node.type === 'scalar') return node.text;
  const { typeName } = node;
  const tag = diagram.tagsById[node.id];
  const title = tag ? t('trace.memory.description.tagged', { typeName, tag }) : typeName;
  if (node.type === 'link') return title;
  const contents = listContents(node, diagram).join(', ');
  return [title, node.text, contents && `(${contents})`].filter(Boolean).join(' ');
}

function hasChange(node: ValueNode): boolean {
  if (node.type !== 'object') return false;
  return node.isChanged || node.entries.some((entry) => entry.isChanged || hasChange(entry.value));
}

function formatNames({ names }: ValueRow): string {
  return formatList(names.map(({ text }) => text));
}

function describeValue(row: ValueRow, diagram: MemoryDiagram): string {
  const { value } = row;
  if (value.type === 'scalar') return `${value.typeName} ${value.text}`;
  const rowIndex = diagram.rows.indexOf(row);
  const connector = diagram.connectors.find(({ sourceRowIndexes }) =>
    sourceRowIndexes.includes(rowIndex),
  );
  const targetRow = connector && diagram.rows[connector.targetRowIndex];
  if (targetRow?.type !== 'value') return describeNode(value, diagram);
  return t('trace.memory.description.connected', {
    typeName: value.typeName,
    names: formatNames(targetRow),
  });
}

/** Returns the text alternative of `row`. */
export function describeRow(row: ValueRow, diagram: MemoryDiagram): string {
  const value = describeValue(row, diagram);
  const count = row.names.length;
  const description =
    count === 0
      ? value
      : t('trace.memory.description.names', { count, names: formatNames(row), value });
  const isChanged = row.names.some((name) => name.isChanged) || hasChange(row.value);
  return isChanged ? t('trace.memory.description.changed', { description }) : description;
}
