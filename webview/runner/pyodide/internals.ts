/** The private members of Pyodide's Emscripten module. Check them when the pinned version changes. */
import type { PyodideAPI, PyodideConfig } from 'pyodide';

import type { GetSystemCalls, SystemCalls } from './systemCalls';

const CLOCK_REALTIME = 0;
const CLOCK_MONOTONIC = 1;

interface EmscriptenModule {
  /** Growing the memory replaces this view. */
  HEAPU8: Uint8Array;
  HEAP64: BigInt64Array;
  stringToNewUTF8: (text: string) => number;
  _PyRun_SimpleString: (address: number) => number;
  _sbrk: (increment: number) => number;
  _dump_traceback: () => void;
  _emscripten_stack_get_current: () => number;
  _emscripten_stack_get_end: () => number;
  __emscripten_stack_restore: (address: number) => void;
}

interface WasmImports {
  clock_time_get: (clockId: number, precision: bigint, address: number) => number;
  emscripten_date_now: () => number;
  random_get: (address: number, length: number) => number;
}

type ModuleFactory = NonNullable<PyodideConfig['createPyodideModule']>;

function getModule(pyodide: PyodideAPI): EmscriptenModule {
  return (pyodide as PyodideAPI & { _module: EmscriptenModule })._module;
}

function readClock(systemCalls: SystemCalls, clockId: number): number {
  if (clockId === CLOCK_REALTIME) return systemCalls.readWallClock();
  if (clockId === CLOCK_MONOTONIC) return systemCalls.readMonotonicClock();
  return systemCalls.readProcessClock();
}

function redirectImports(
  imports: WasmImports,
  module: EmscriptenModule,
  getSystemCalls: GetSystemCalls,
): void {
  const { clock_time_get, emscripten_date_now, random_get } = imports;
  imports.clock_time_get = (clockId, precision, address) => {
    const systemCalls = getSystemCalls();
    if (!systemCalls) return clock_time_get(clockId, precision, address);
    const microseconds = readClock(systemCalls, clockId);
    module.HEAP64[address / BigInt64Array.BYTES_PER_ELEMENT] = BigInt(microseconds) * 1000n;
    return 0;
  };
  imports.emscripten_date_now = () => {
    const systemCalls = getSystemCalls();
    return systemCalls ? systemCalls.readWallClock() / 1000 : emscripten_date_now();
  };
  imports.random_get = (address, length) => {
    const systemCalls = getSystemCalls();
    if (!systemCalls) return random_get(address, length);
    systemCalls.fillRandomBytes(module.HEAPU8.subarray(address, address + length));
    return 0;
  };
}

/** Returns a `createPyodideModule` option whose wasm gets time and randomness from SystemCalls. */
export function createModuleFactory(getSystemCalls: GetSystemCalls): ModuleFactory {
  return async (settings) => {
    const { default: createPyodideModule } = await import('pyodide/pyodide.asm.mjs');
    const { instantiateWasm } = settings;
    // Emscripten adds the members of the module to `settings`.
    const module = settings as typeof settings & EmscriptenModule;
    const instantiateRedirectedWasm: typeof instantiateWasm = (imports, onInstance) => {
      redirectImports(imports.env as WasmImports, module, getSystemCalls);
      return instantiateWasm?.(imports, onInstance);
    };
    return createPyodideModule(
      Object.assign(settings, { instantiateWasm: instantiateRedirectedWasm }),
    );
  };
}

/** A collected PyProxy frees its Python object, which would change the heap between two replays. */
export function disableProxyFinalizers(): void {
  globalThis.FinalizationRegistry = class<Value> extends FinalizationRegistry<Value> {
    override register(): void {}
  };
}

/**
 * Copies the wasm memory, and returns the function that restores it. The memory holds static data,
 * a stack that grows downwards, and the heap; the unused parts of the last two are not copied.
 */
export function snapshotMemory(pyodide: PyodideAPI): () => void {
  const module = getModule(pyodide);
  const stackPointer = module._emscripten_stack_get_current();
  const heapEnd = module._sbrk(0);
  const staticBytes = module.HEAPU8.slice(0, module._emscripten_stack_get_end());
  const dynamicBytes = module.HEAPU8.slice(stackPointer, heapEnd);
  return () => {
    module.HEAPU8.set(staticBytes);
    module.HEAPU8.set(dynamicBytes, stackPointer);
    module.HEAPU8.fill(0, heapEnd);
    module.__emscripten_stack_restore(stackPointer);
  };
}

export function getMemoryByteCount(pyodide: PyodideAPI): number {
  return getModule(pyodide).HEAPU8.length;
}

/** Unlike with `runPython`, a JavaScript exception that unwinds Python leaves Pyodide usable. */
export function runStatement(pyodide: PyodideAPI, statement: string): void {
  const module = getModule(pyodide);
  module._PyRun_SimpleString(module.stringToNewUTF8(statement));
}

/** Returns the Python stack that a JavaScript exception unwound. It reopens descriptor 1. */
export function dumpPythonStack(pyodide: PyodideAPI): string {
  const dumpPath = '/tmp/stack.txt';
  pyodide.FS.closeStream(1);
  pyodide.FS.open(dumpPath, 'w');
  getModule(pyodide)._dump_traceback();
  return new TextDecoder().decode(pyodide.FS.readFile(dumpPath));
}
