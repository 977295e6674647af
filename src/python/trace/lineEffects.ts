import {
  findPreviousObject,
  hasObjectChanged,
  listAssignedVariables,
  listVariables,
} from './changes';
import type { TraceStep, TraceValue } from './types';

export interface Assignment {
  name: string;
  value: TraceValue;
  /** Another name for the same object. */
  alias?: string;
}

export interface Mutation {
  typeName: string;
  /** The distinct names that refer to the object, in any frame. */
  names: string[];
}

/** What the program did between two consecutive steps. */
export interface LineEffects {
  lineNumber: number;
  assignments: Assignment[];
  deletedNames: string[];
  mutations: Mutation[];
}

function listNames(step: TraceStep, objectId: number): string[] {
  const variables = step.frames.flatMap(({ id }) => listVariables(step, id));
  const matches = variables.filter(({ value }) => 'id' in value && value.id === objectId);
  return [...new Set(matches.map(({ label = '' }) => label))];
}

export function listAssignments(
  step: TraceStep,
  previousStep: TraceStep | undefined,
  frameId: number,
): Assignment[] {
  return listAssignedVariables(frameId, step, previousStep).map(({ label: name = '', value }) => ({
    name,
    value,
    alias: 'id' in value ? listNames(step, value.id).find((other) => other !== name) : undefined,
  }));
}

function listMutations(step: TraceStep, previousStep: TraceStep): Mutation[] {
  return Object.entries(step.objects).flatMap(([key, object]) => {
    const previousObject = findPreviousObject(Number(key), step, previousStep);
    // The variables of a frame, closure or generator count as assignments.
    const hasVariables =
      object.state !== undefined || ['frame', 'function'].includes(object.typeName);
    return previousObject && !hasVariables && hasObjectChanged(object, previousObject)
      ? [{ typeName: object.typeName, names: listNames(step, Number(key)) }]
      : [];
  });
}

export function getLineEffects(step: TraceStep, previousStep: TraceStep): LineEffects {
  const frameId = step.frames[0].id;
  // After a return, the line that went on running is that of the caller.
  const frame = previousStep.frames.find(({ id }) => id === frameId) ?? previousStep.frames[0];
  const names = new Set(listVariables(step, frameId).map(({ label }) => label));
  return {
    lineNumber: frame.lineNumber,
    assignments: step.frames.flatMap(({ id }) => listAssignments(step, previousStep, id)),
    deletedNames: listVariables(previousStep, frameId)
      .map(({ label = '' }) => label)
      .filter((name) => !names.has(name)),
    mutations: listMutations(step, previousStep),
  };
}
