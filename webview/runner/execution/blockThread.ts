let waitArray: Int32Array | undefined;

/** A `file://` page has no SharedArrayBuffer constructor, but shared wasm memory has such a buffer. */
function createWaitArray(): Int32Array {
  return new Int32Array(new WebAssembly.Memory({ shared: true, initial: 1, maximum: 1 }).buffer);
}

/** Returns after `durationMs`, without using the processor. */
export function blockThread(durationMs: number): void {
  const endTime = performance.now() + durationMs;
  while (performance.now() < endTime) {
    try {
      Atomics.wait((waitArray ??= createWaitArray()), 0, 0, endTime - performance.now());
    } catch {
      // In a WebView without shared memory, the loop polls the clock instead.
    }
  }
}
