import {
  findPreviousObject,
  hasObjectChanged,
  listAssignedVariables,
  listVariables,
} from './changes';
import type { TraceFrame, TraceStep, TraceValue } from './types';

export interface Assignment {
  name: string;
  value: TraceValue;
  frameKind: TraceFrame['kind'];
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
  frame: TraceFrame,
): Assignment[] {
  return listAssignedVariables(frame, step, previousStep).map(({ label: name = '', value }) => ({
    name,
    value,
    frameKind: frame.kind,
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
  const isEntering = ['call', 'resume', 'close'].includes(step.event);
  const frames = step.frames.slice(isEntering ? 1 : 0);
  // After a return, execution continues on the line of the caller.
  const runningFrame =
    previousStep.frames.find(({ id }) => frames.some((frame) => frame.id === id)) ??
    previousStep.frames[0];
  const names = new Set(listVariables(step, runningFrame.id).map(({ label }) => label));
  return {
    lineNumber: runningFrame.lineNumber,
    assignments: frames.flatMap((frame) => listAssignments(step, previousStep, frame)),
    deletedNames: listVariables(previousStep, runningFrame.id)
      .map(({ label = '' }) => label)
      .filter((name) => !names.has(name)),
    mutations: listMutations(step, previousStep),
  };
}
