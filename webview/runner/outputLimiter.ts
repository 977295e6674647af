import { countCodePoints, MAX_OUTPUT_LENGTH, truncateText } from '@/src/services/python/limits';
import type { RunEvent } from '@/src/services/python/runRecorder';
import type { OutputChunk } from '@/src/services/python/types';

export type OutputWriter = (stream: OutputChunk['stream'], bytes: Uint8Array) => void;

/**
 * Returns the writer for one run, which posts the first MAX_OUTPUT_LENGTH code points and drops the
 * rest. Limiting inside the worker keeps an endless `print` loop from flooding the message queue.
 */
export function createLimitedWriter(postEvent: (event: RunEvent) => void): OutputWriter {
  const decoders = {
    stdout: new TextDecoder('utf-8', { ignoreBOM: true }),
    stderr: new TextDecoder('utf-8', { ignoreBOM: true }),
  };
  let remainingLength = MAX_OUTPUT_LENGTH;
  let isTruncated = false;

  return (stream, bytes) => {
    if (isTruncated) return;
    const fullText = decoders[stream].decode(bytes, { stream: true });
    const text = truncateText(fullText, remainingLength);
    remainingLength -= countCodePoints(text);
    isTruncated = text !== fullText;
    if (text) postEvent({ type: 'output', chunk: { stream, text } });
    if (isTruncated) postEvent({ type: 'truncated' });
  };
}

/** Parses a record of the harness, cutting each of its strings to MAX_OUTPUT_LENGTH. */
export function parseLimitedJson<Parsed>(json: string): Parsed {
  return JSON.parse(json, (_key, value: unknown) =>
    typeof value === 'string' ? truncateText(value, MAX_OUTPUT_LENGTH) : value,
  ) as Parsed;
}
