import { listAssignedVariables, listVariables } from './changes';
import type { TraceFrame, TraceStep, TraceValue } from './types';
import { createNodeBuilder, listLinks, type ValueNode } from './valueNodes';

/** Limits the width of the margin. Further references use tags. */
const MAX_CONNECTOR_COUNT = 2;

export interface NameNode {
  text: string;
  isChanged: boolean;
  /** True for the value of a `return` or `yield`, whose keyword is `text`. */
  isResult?: boolean;
}

/** The names of one frame that refer to `value`. A detached object has none. */
export interface ValueRow {
  type: 'value';
  names: NameNode[];
  value: ValueNode;
}

export type DiagramRow =
  | ValueRow
  | { type: 'frame'; frame: TraceFrame; isRunning: boolean; isEmpty: boolean }
  | { type: 'omittedFrames'; count: number }
  | { type: 'detachedHeading' };

/** An arrow down the margin, from names in inner frames to an object in an outer frame. */
export interface Connector {
  /** In ascending order, and less than `targetRowIndex`. */
  sourceRowIndexes: [number, ...number[]];
  targetRowIndex: number;
}

export interface MemoryDiagram {
  /** The innermost frame comes first. */
  rows: DiagramRow[];
  /** Ordered from the rows outwards. No two cross. */
  connectors: Connector[];
  /** The number that an object shares with the links to it, by the object's id. */
  tagsById: Record<number, number>;
}

interface Binding {
  names: NameNode[];
  value: TraceValue;
}

function listBindings(
  frame: TraceFrame,
  step: TraceStep,
  previousStep: TraceStep | undefined,
): Binding[] {
  const bindings = new Map<number | string, Binding>();
  function addName(name: NameNode, value: TraceValue): void {
    const key = 'id' in value ? value.id : name.text;
    bindings.set(key, { names: [...(bindings.get(key)?.names ?? []), name], value });
  }
  function isDefinition({ value }: Binding): boolean {
    const object = 'id' in value ? step.objects[value.id] : undefined;
    return (
      object?.kind === 'definition' && (object.typeName === 'class' || object.entries.length === 0)
    );
  }

  const assignedVariables = listAssignedVariables(frame, step, previousStep);
  for (const variable of listVariables(step, frame.id)) {
    addName(
      { text: variable.label ?? '', isChanged: assignedVariables.includes(variable) },
      variable.value,
    );
  }
  if (step.result && frame === step.frames[0]) {
    addName({ text: step.event, isChanged: true, isResult: true }, step.result);
  }
  // Definitions rarely change, so they follow the data.
  const allBindings = [...bindings.values()];
  return [
    ...allBindings.filter((binding) => !isDefinition(binding)),
    ...allBindings.filter(isDefinition),
  ];
}

/** Shortens the text "greet(name)" to "(name)" when the only name of a definition is "greet". */
function omitRepeatedName(node: ValueNode, names: NameNode[]): ValueNode {
  if (node.type !== 'object' || node.kind !== 'definition' || names.length !== 1) return node;
  const [definedName = ''] = node.text?.split('(') ?? [];
  return definedName === names[0]?.text
    ? { ...node, text: node.text?.slice(definedName.length) }
    : node;
}

function listRows(step: TraceStep, previousStep: TraceStep | undefined): DiagramRow[] {
  const scopes = step.frames.map((frame) => ({
    frame,
    bindings: listBindings(frame, step, previousStep),
  }));
  // An object is drawn in the outermost frame that names it, so a call does not move it.
  const ownersById = new Map<number, Binding>();
  for (const binding of scopes.flatMap(({ bindings }) => bindings)) {
    if ('id' in binding.value) ownersById.set(binding.value.id, binding);
  }
  const { buildNode, detachedReferences } = createNodeBuilder(
    step,
    previousStep,
    ownersById.keys(),
  );

  const rows: DiagramRow[] = [];
  scopes.forEach(({ frame, bindings }, frameIndex) => {
    if (frameIndex === step.frameOmission?.index) {
      rows.push({ type: 'omittedFrames', count: step.frameOmission.count });
    }
    rows.push({
      type: 'frame',
      frame,
      isRunning: frameIndex === 0,
      isEmpty: bindings.length === 0,
    });
    for (const binding of bindings) {
      const { names, value } = binding;
      const isLink = 'id' in value && ownersById.get(value.id) !== binding;
      rows.push({
        type: 'value',
        names,
        value: isLink ? { type: 'link', ...value } : omitRepeatedName(buildNode(value), names),
      });
    }
  });
  if (detachedReferences.length > 0) rows.push({ type: 'detachedHeading' });
  // `buildNode` can append to `detachedReferences` during this loop.
  for (const reference of detachedReferences) {
    rows.push({ type: 'value', names: [], value: buildNode(reference) });
  }
  return rows;
}

/** Returns whether `outer`, drawn beyond `inner`, would cross it on the way to one of its rows. */
function crossesConnector(outer: Connector, inner: Connector): boolean {
  return [...outer.sourceRowIndexes, outer.targetRowIndex].some(
    (rowIndex) => inner.sourceRowIndexes[0] < rowIndex && rowIndex < inner.targetRowIndex,
  );
}

function listConnectors(rows: DiagramRow[]): Connector[] {
  const sourcesById = new Map<number, Connector['sourceRowIndexes']>();
  const connectors: Connector[] = [];
  rows.forEach((row, rowIndex) => {
    if (row.type !== 'value' || row.value.type === 'scalar') return;
    const sourceRowIndexes = sourcesById.get(row.value.id);
    if (row.value.type === 'link') {
      sourcesById.set(
        row.value.id,
        sourceRowIndexes ? [...sourceRowIndexes, rowIndex] : [rowIndex],
      );
    } else if (sourceRowIndexes) {
      const connector = { sourceRowIndexes, targetRowIndex: rowIndex };
      if (!connectors.some((inner) => crossesConnector(connector, inner))) {
        connectors.push(connector);
      }
    }
  });
  return connectors.slice(0, MAX_CONNECTOR_COUNT);
}

/** Arranges the memory of `step` in rows, and marks what differs from `previousStep`. */
export function buildMemoryDiagram(
  step: TraceStep,
  previousStep: TraceStep | undefined,
): MemoryDiagram {
  const rows = listRows(step, previousStep);
  const connectors = listConnectors(rows);
  const connectedRowIndexes = connectors.flatMap(({ sourceRowIndexes }) => sourceRowIndexes);
  const tagsById = new Map<number, number>();
  rows.forEach((row, rowIndex) => {
    if (row.type !== 'value' || connectedRowIndexes.includes(rowIndex)) return;
    for (const { id } of listLinks(row.value)) {
      if (step.objects[id] && !tagsById.has(id)) tagsById.set(id, tagsById.size + 1);
    }
  });
  return { rows, connectors, tagsById: Object.fromEntries(tagsById) };
}
