import type { OutputChunk } from '@/src/python/types';

const CAPACITY_BYTES = 16 * 1024;

interface OutputBuffer {
  writeBytes: (stream: OutputChunk['stream'], bytes: Uint8Array) => void;
  /** Passes the buffered bytes to `onChunk`. */
  flushBytes: () => void;
}

/** Collects consecutive writes to one stream, so that many short ones are decoded together. */
export function createOutputBuffer(onChunk: (chunk: OutputChunk) => void): OutputBuffer {
  const decoders = {
    stdout: new TextDecoder('utf-8', { ignoreBOM: true }),
    stderr: new TextDecoder('utf-8', { ignoreBOM: true }),
  };
  const buffer = new Uint8Array(CAPACITY_BYTES);
  let byteCount = 0;
  let stream: OutputChunk['stream'] = 'stdout';

  function decodeBytes(bytes: Uint8Array): void {
    const text = decoders[stream].decode(bytes, { stream: true });
    if (text) onChunk({ stream, text });
  }

  function flushBytes(): void {
    if (byteCount > 0) decodeBytes(buffer.subarray(0, byteCount));
    byteCount = 0;
  }

  function writeBytes(nextStream: OutputChunk['stream'], bytes: Uint8Array): void {
    if (nextStream !== stream || byteCount + bytes.length > CAPACITY_BYTES) flushBytes();
    stream = nextStream;
    if (bytes.length > CAPACITY_BYTES) return decodeBytes(bytes);
    buffer.set(bytes, byteCount);
    byteCount += bytes.length;
  }

  return { writeBytes, flushBytes };
}
