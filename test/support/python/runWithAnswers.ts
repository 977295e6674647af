import { renderScreenText } from '@/src/python/terminal/renderScreen';
import type { InputRequest, OutputChunk, PythonRunner, RunRequest } from '@/src/python/types';

export type Answer = string | null;

/** Runs `code` interactively, sends `answers` in order, and stops it at any further prompt. */
export async function runWithAnswers(
  runner: Pick<PythonRunner, 'runCode' | 'sendInput'>,
  code: string,
  answers: Answer[] = [],
  options?: Partial<RunRequest>,
) {
  const controller = new AbortController();
  const chunks: OutputChunk[] = [];
  const inputRequests: InputRequest[] = [];
  const result = await runner.runCode(
    { code, stdin: '', isInteractive: true, ...options },
    {
      signal: controller.signal,
      onOutput: (newChunks) => chunks.push(...newChunks),
      onInputRequest: (inputRequest) => {
        const answer = answers[inputRequests.length];
        inputRequests.push(inputRequest);
        if (answer === undefined) controller.abort();
        else runner.sendInput(answer);
      },
    },
  );
  return { ...result, chunks, inputRequests, screenText: renderScreenText(chunks).trimEnd() };
}
