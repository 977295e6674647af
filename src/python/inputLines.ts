import type { InputRequest, RunRecording } from './types';

/** A final line break ends the last line, and does not start another. */
export function splitInputLines(text: string): string[] {
  const lines = text.split(/\r\n|\r|\n/);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

/** Converts a request's `stdin` to the stdin field's text, where a final line break adds a line. */
export function toStdinFieldText(stdin = ''): string {
  return splitInputLines(stdin).join('\n');
}

/** The inverse of `toStdinFieldText`. An empty field has no lines. */
export function toRequestStdin(fieldText: string): string {
  return fieldText === '' ? '' : `${fieldText}\n`;
}

/** Cuts `recording` before its first masked answer. `inputRequests` are those of its run. */
export function dropMaskedAnswers(
  recording: RunRecording,
  inputRequests: InputRequest[],
): RunRecording {
  const maskedIndex = inputRequests.findIndex(({ isMasked }) => isMasked);
  if (maskedIndex === -1) return recording;
  return { ...recording, answers: recording.answers.slice(0, maskedIndex) };
}
