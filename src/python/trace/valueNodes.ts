import { countEntries, findPreviousObject, hasObjectChanged, listChangedEntries } from './changes';
import type { TraceObject, TraceReference, TraceScalar, TraceStep, TraceValue } from './types';

/** Boxes nested deeper than this would be too narrow at a width of 320. */
const MAX_NESTING_DEPTH = 2;

interface ScalarNode extends TraceScalar {
  type: 'scalar';
}

/** Refers to an object that is drawn elsewhere. */
export interface LinkNode extends TraceReference {
  type: 'link';
}

export interface ObjectNode extends Omit<TraceObject, 'entries'> {
  type: 'object';
  id: number;
  entries: EntryNode[];
  /** True if the object is new, or has a change that no entry shows. */
  isChanged: boolean;
}

export interface EntryNode {
  label?: string;
  key?: ValueNode;
  value: ValueNode;
  isChanged: boolean;
}

export type ValueNode = ScalarNode | LinkNode | ObjectNode;

interface NodeBuilder {
  /** Returns the tree of `value`. Each object is expanded only once for each builder. */
  buildNode: (value: TraceValue) => ValueNode;
  /** Objects that are nested too deeply, and need a row of their own. */
  detachedReferences: TraceReference[];
}

/** Converts a tuple of scalars to its literal, which is more compact as the key of a dict. */
function flattenTuple(value: TraceValue, step: TraceStep): TraceValue {
  const object = 'id' in value ? step.objects[value.id] : undefined;
  if (object?.typeName !== 'tuple') return value;
  const texts = object.entries.flatMap((entry) =>
    'text' in entry.value ? [entry.value.text] : [],
  );
  if (texts.length < countEntries(object)) return value;
  return { typeName: 'tuple', text: `(${texts.join(', ')}${texts.length === 1 ? ',' : ''})` };
}

/** The objects in `namedIds` have their own rows, so other objects only link to them. */
export function createNodeBuilder(
  step: TraceStep,
  previousStep: TraceStep | undefined,
  namedIds: Iterable<number>,
): NodeBuilder {
  const visitedIds = new Set(namedIds);
  const detachedReferences: TraceReference[] = [];

  function buildObjectNode(id: number, object: TraceObject, depth: number): ObjectNode {
    const previousObject = findPreviousObject(id, step, previousStep);
    // A removal shifts the later items, which would all count as changed.
    const changedEntries =
      previousObject && countEntries(object) >= countEntries(previousObject)
        ? listChangedEntries(object, previousObject)
        : [];
    const isChanged =
      !previousObject || (changedEntries.length === 0 && hasObjectChanged(object, previousObject));
    const entries = object.entries.map((entry) => ({
      label: entry.label,
      key: entry.key && buildNode(flattenTuple(entry.key, step), depth + 1),
      value: buildNode(entry.value, depth + 1),
      isChanged: changedEntries.includes(entry),
    }));
    return { ...object, type: 'object', id, entries, isChanged };
  }

  function buildNode(value: TraceValue, depth: number): ValueNode {
    if (!('id' in value)) return { type: 'scalar', ...value };
    const object = step.objects[value.id];
    if (!object) return { type: 'link', ...value };
    if (depth > 0 && visitedIds.has(value.id)) return { type: 'link', ...value };
    visitedIds.add(value.id);
    if (depth <= MAX_NESTING_DEPTH) return buildObjectNode(value.id, object, depth);
    detachedReferences.push(value);
    return { type: 'link', ...value };
  }

  return { buildNode: (value) => buildNode(value, 0), detachedReferences };
}

export function listLinks(node: ValueNode): LinkNode[] {
  if (node.type !== 'object') return node.type === 'link' ? [node] : [];
  return node.entries.flatMap(({ key, value }) => [
    ...(key ? listLinks(key) : []),
    ...listLinks(value),
  ]);
}
