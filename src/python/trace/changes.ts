import type { TraceEntry, TraceFrame, TraceObject, TraceStep, TraceValue } from './types';

/** Equal for equal scalars, and for references to one object. */
function getValueKey(value: TraceValue): string {
  return `${value.typeName} ${'id' in value ? `#${value.id}` : value.text}`;
}

function getEntryKey({ label, key, value }: TraceEntry): string {
  return `${key ? getValueKey(key) : (label ?? '')}\n${getValueKey(value)}`;
}

function isCalledFrame(id: number, step: TraceStep): boolean {
  return step.event === 'call' && id === step.frames[0].id;
}

/** Returns whether one chain of references leads from a frame to the object `id` in both steps. */
function isRetained(id: number, step: TraceStep, previousStep: TraceStep): boolean {
  const frameIds = step.frames.map((frame) => frame.id);
  const retainedIds = new Set(frameIds.filter((frameId) => !isCalledFrame(frameId, step)));
  // The loop also visits the ids that it adds.
  for (const ownerId of retainedIds) {
    const previousKeys = new Set(previousStep.objects[ownerId]?.entries.map(getEntryKey));
    for (const entry of step.objects[ownerId]?.entries ?? []) {
      if (!previousKeys.has(getEntryKey(entry))) continue;
      if (entry.key && 'id' in entry.key) retainedIds.add(entry.key.id);
      if ('id' in entry.value) retainedIds.add(entry.value.id);
    }
  }
  return retainedIds.has(id);
}

/** Returns the object `id` as it was in `previousStep`, or undefined if it is new in `step`. */
export function findPreviousObject(
  id: number,
  step: TraceStep,
  previousStep: TraceStep | undefined,
): TraceObject | undefined {
  const object = step.objects[id];
  const previousObject = previousStep?.objects[id];
  if (!previousStep || !object || previousObject?.typeName !== object.typeName) return undefined;
  // An id is an address, which a new object can reuse once the previous one is freed.
  const isSameObject =
    !hasObjectChanged(object, previousObject) || isRetained(id, step, previousStep);
  return isSameObject ? previousObject : undefined;
}

/** Returns the entries of `object` that `previousObject` lacks or has with another value. */
export function listChangedEntries(object: TraceObject, previousObject: TraceObject): TraceEntry[] {
  if (object === previousObject) return [];
  const previousKeys = new Set(previousObject.entries.map(getEntryKey));
  return object.entries.filter((entry) => !previousKeys.has(getEntryKey(entry)));
}

export function countEntries({ entries, omission }: TraceObject): number {
  return entries.length + (omission?.count ?? 0);
}

export function hasObjectChanged(object: TraceObject, previousObject: TraceObject): boolean {
  // An object is recorded again when one of its scalars is replaced by an equal one.
  return object !== previousObject && JSON.stringify(object) !== JSON.stringify(previousObject);
}

export function listVariables(step: TraceStep, frameId: number): TraceEntry[] {
  return step.objects[frameId]?.entries ?? [];
}

/** Returns the variables of `frame` that were assigned after `previousStep`. */
export function listAssignedVariables(
  frame: TraceFrame,
  step: TraceStep,
  previousStep: TraceStep | undefined,
): TraceEntry[] {
  if (isCalledFrame(frame.id, step)) return listVariables(step, frame.id);
  const record = step.objects[frame.id];
  const previousRecord = findPreviousObject(frame.id, step, previousStep);
  if (record && previousRecord) return listChangedEntries(record, previousRecord);
  // A function that appears without a call was suspended, or omitted from a deep call stack.
  return frame.kind === 'function' ? [] : listVariables(step, frame.id);
}
