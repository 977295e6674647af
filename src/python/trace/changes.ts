import type { TraceEntry, TraceObject, TraceStep, TraceValue } from './types';

/** Equal for equal scalars, and for references to one object. */
function getValueKey(value: TraceValue): string {
  return `${value.typeName} ${'id' in value ? `#${value.id}` : value.text}`;
}

function getEntryKey({ label, key, value }: TraceEntry): string {
  return `${key ? getValueKey(key) : (label ?? '')}\n${getValueKey(value)}`;
}

/** Returns the object `id` as it was in `previousStep`, or undefined if it is new in `step`. */
export function findPreviousObject(
  id: number,
  step: TraceStep,
  previousStep: TraceStep | undefined,
): TraceObject | undefined {
  // An id is an address, which a new frame or object can take over from a freed one.
  if (step.event === 'call' && id === step.frames[0].id) return undefined;
  const previousObject = previousStep?.objects[id];
  if (step.event === 'resume' && id === step.frames[0].id) return step.objects[id];
  return previousObject?.typeName === step.objects[id]?.typeName ? previousObject : undefined;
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

/** Returns the variables of the frame `frameId` that were assigned after `previousStep`. */
export function listAssignedVariables(
  frameId: number,
  step: TraceStep,
  previousStep: TraceStep | undefined,
): TraceEntry[] {
  const record = step.objects[frameId];
  const previousRecord = findPreviousObject(frameId, step, previousStep);
  return record && previousRecord
    ? listChangedEntries(record, previousRecord)
    : listVariables(step, frameId);
}
