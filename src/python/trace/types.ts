/** A number, string, bytes, range or None. `text` is its abbreviated `repr`. */
export interface TraceScalar {
  typeName: string;
  text: string;
}

/** `id` is a key of the step's `objects`, unless the step has reached its object limit. */
export interface TraceReference {
  typeName: string;
  id: number;
}

export type TraceValue = TraceScalar | TraceReference;

/** An item of a set has neither `label` nor `key`. */
export interface TraceEntry {
  /** The name of a variable or attribute, or the index of an item. */
  label?: string;
  key?: TraceValue;
  value: TraceValue;
}

/** `count` elements are left out of an array, before the element at `index`. */
interface Omission {
  index: number;
  count: number;
}

export interface TraceObject {
  /** A `record` has named entries. So has a `definition`: a function, class or module. */
  kind: 'sequence' | 'set' | 'mapping' | 'record' | 'definition';
  typeName: string;
  entries: TraceEntry[];
  omission?: Omission;
  /** A signature, a name or a printed value. */
  text?: string;
  /** The methods and properties of a class. */
  methodNames?: string[];
  /** The state of a generator, coroutine or iterator. */
  state?: 'created' | 'running' | 'suspended' | 'closed';
  /** The line at which a generator or coroutine is suspended. */
  lineNumber?: number;
}

export interface TraceFrame {
  /** The key of the record in the step's `objects` that holds the frame's variables. */
  id: number;
  /** A `comprehension` has the `name` and `lineNumber` of the frame that contains it. */
  kind: 'module' | 'class' | 'function' | 'comprehension' | 'check';
  name: string;
  lineNumber: number;
  /** True for the `module` frame under a `check`, which is the testCode of a traced case. */
  hasEnded?: boolean;
}

export interface TraceStep {
  /**
   * A `line` step precedes its line. `exit` and `close` are the exceptions that are not errors:
   * SystemExit and GeneratorExit. `end` follows the program, also after an exception.
   */
  event:
    | 'line'
    | 'call'
    | 'return'
    | 'yield'
    | 'await'
    | 'resume'
    | 'exception'
    | 'exit'
    | 'close'
    | 'end';
  /** The call stack, innermost frame first. */
  frames: [TraceFrame, ...TraceFrame[]];
  frameOmission?: Omission;
  /** By id. An unchanged object is identical to that of the previous step. */
  objects: Record<string, TraceObject>;
  /** The value of a `return` or `yield` step. */
  result?: TraceValue;
  exception?: { type: string; message: string };
  /** UTF-16 units of stdout and stderr together that precede this step. */
  outputLength: number;
  /** The number of drawing commands that precede this step. Absent before the first. */
  drawingLength?: number;
}

/** A step as the harness reports it: an object that has not changed is null. */
export interface EncodedStep extends Omit<TraceStep, 'objects' | 'outputLength' | 'drawingLength'> {
  objects: Record<string, TraceObject | null>;
}
