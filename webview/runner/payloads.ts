/** The files that the page embeds, each as a sequence of base64 `data-payload` elements. */
export type PayloadName = 'workerScript' | 'gzippedWasm' | 'libraryArchive';

/** Decodes the payload `name` and removes its elements, which frees their text. */
export function extractPayload(name: PayloadName): Uint8Array<ArrayBuffer> {
  const elements = Array.from(document.querySelectorAll(`[data-payload="${name}"]`));
  const chunks = elements.map((element) => atob(element.textContent));
  elements.forEach((element) => element.remove());

  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    copyBinaryString(chunk, bytes.subarray(offset));
    offset += chunk.length;
  }
  return bytes;
}

function copyBinaryString(source: string, target: Uint8Array): void {
  for (let index = 0; index < source.length; index++) target[index] = source.charCodeAt(index);
}
