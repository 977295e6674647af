const MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const WASM_PAGE_BYTES = 64 * 1024;

/**
 * Makes Python raise MemoryError at MAX_MEMORY_BYTES. Pyodide has no option for this, and its own
 * maximum of 4 GiB would let the operating system kill the WebView first.
 */
export function limitWasmMemory(): void {
  const growMemory = Reflect.get(WebAssembly.Memory.prototype, 'grow');
  WebAssembly.Memory.prototype.grow = function (
    this: WebAssembly.Memory,
    pageCount: number,
  ): number {
    const byteLength = this.buffer.byteLength + pageCount * WASM_PAGE_BYTES;
    if (byteLength > MAX_MEMORY_BYTES) {
      throw new RangeError(
        `Memory of ${byteLength} bytes exceeds the limit of ${MAX_MEMORY_BYTES}`,
      );
    }
    return growMemory.call(this, pageCount);
  };
}
