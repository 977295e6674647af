import { expect } from '@playwright/test';

import type { PageMessage } from '@/src/python/pageProtocol';
import type { RunRequest, RunResult } from '@/src/python/types';
import { createCallScript } from '@/src/webview/bridge';

import type { BrowserSession } from './browserSession';

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;
type RunOptions = Partial<Omit<RunRequest, 'code'>>;

/** Drives a loaded runner page through the protocol that the app uses. */
export class RunnerPage {
  private runCount = 0;

  constructor(readonly session: BrowserSession) {}

  getMessages<Type extends PageMessage['type']>(
    type: Type,
    runId?: number,
  ): Promise<MessageOfType<Type>[]> {
    return this.session.evaluate(
      `messages.filter(({ type, runId }) => type === '${type}' && runId === ${runId})`,
    );
  }

  async waitForMessage<Type extends PageMessage['type']>(
    type: Type,
    runId?: number,
  ): Promise<MessageOfType<Type>> {
    await expect.poll(() => this.getMessages(type, runId), { intervals: [50] }).not.toEqual([]);
    const [message] = await this.getMessages(type, runId);
    return message as MessageOfType<Type>;
  }

  /** Returns the runId. */
  async startRun(code: string, { stdin = '', ...options }: RunOptions = {}): Promise<number> {
    const runId = ++this.runCount;
    await this.session.evaluate(createCallScript('runPython', { runId, code, stdin, ...options }));
    return runId;
  }

  async stopRun(): Promise<void> {
    await this.session.evaluate(createCallScript('stopPython'));
  }

  async runCode(code: string, options?: RunOptions): Promise<RunResult> {
    return this.waitForMessage('result', await this.startRun(code, options));
  }
}
