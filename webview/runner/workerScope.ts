/** Changes to the worker's global scope that Pyodide needs in order to start from `file://`. */

/**
 * Pyodide refuses to load in a classic worker, which it detects by calling `importScripts`, and
 * Chromium cannot start a module worker from a `file://` page.
 */
export function hideImportScripts(): void {
  Object.defineProperty(globalThis, 'importScripts', { value: undefined });
}

/**
 * On iOS, Pyodide avoids a wasm-gc feature that crashes WebKit. It recognises an iPad with a desktop
 * user agent by `navigator.maxTouchPoints`, which a worker lacks.
 */
export function exposeTouchPoints(maxTouchPoints: number): void {
  Object.defineProperty(navigator, 'maxTouchPoints', { value: maxTouchPoints });
}

/** Pyodide accepts its wasm and library only as URLs, so `fetch` answers from `responsesByUrl`. */
export function serveFromMemory(responsesByUrl: Map<string, Promise<Response>>): void {
  globalThis.fetch = (input) => {
    const url = input instanceof Request ? input.url : input.toString();
    return (
      responsesByUrl.get(url) ??
      Promise.reject(new TypeError(`No embedded file has the URL ${url}`))
    );
  };
}

/** When instantiation fails, Pyodide only logs the error and `loadPyodide` never settles. */
export function reportInstantiationErrors(reportError: (error: unknown) => void): void {
  const { instantiateStreaming } = WebAssembly;
  WebAssembly.instantiateStreaming = (source, imports) => {
    const instantiation = instantiateStreaming(source, imports);
    instantiation.catch(reportError);
    return instantiation;
  };
}
