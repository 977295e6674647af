import {
  countCodePoints,
  ELISION_LINE,
  MAX_OUTPUT_LENGTH,
  truncateText,
} from '@/src/python/limits';
import type { RunEvent } from '@/src/python/runRecorder';
import type { OutputChunk } from '@/src/python/types';

interface OutputWriter {
  /** Posts the first MAX_OUTPUT_LENGTH code points of both streams, and drops the rest. */
  writeOutput: (stream: OutputChunk['stream'], bytes: Uint8Array) => void;
  /** Posts the traceback or exit message to stderr. It has a MAX_OUTPUT_LENGTH of its own. */
  writeFinalError: (text: string) => void;
}

/**
 * Returns the writer for one run. Limiting inside the worker keeps an endless `print` loop from
 * filling the message queue.
 */
export function createLimitedWriter(postEvent: (event: RunEvent) => void): OutputWriter {
  const decoders = {
    stdout: new TextDecoder('utf-8', { ignoreBOM: true }),
    stderr: new TextDecoder('utf-8', { ignoreBOM: true }),
  };
  let remainingLength = MAX_OUTPUT_LENGTH;
  let isTruncated = false;

  /** Returns the number of code points posted. */
  function postText(stream: OutputChunk['stream'], fullText: string, maxLength: number): number {
    const text = truncateText(fullText, maxLength);
    if (text) postEvent({ type: 'output', chunk: { stream, text } });
    if (text !== fullText) {
      isTruncated = true;
      postEvent({ type: 'truncated' });
    }
    return countCodePoints(text);
  }

  return {
    writeOutput: (stream, bytes) => {
      if (isTruncated) return;
      const text = decoders[stream].decode(bytes, { stream: true });
      remainingLength -= postText(stream, text, remainingLength);
    },
    writeFinalError: (text) => {
      postText('stderr', isTruncated ? ELISION_LINE + text : text, MAX_OUTPUT_LENGTH);
    },
  };
}

/** Parses a record of the harness, cutting each of its strings to MAX_OUTPUT_LENGTH. */
export function parseLimitedJson<Parsed>(json: string): Parsed {
  return JSON.parse(json, (_key, value: unknown) =>
    typeof value === 'string' ? truncateText(value, MAX_OUTPUT_LENGTH) : value,
  ) as Parsed;
}
