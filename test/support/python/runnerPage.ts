import type { PageMessage, RunnerPageApi } from '@/src/python/pageProtocol';
import { createPendingRun } from '@/src/python/pendingRun';
import type { RunOptions, RunRequest, RunResult } from '@/src/python/types';
import { createCallScript } from '@/src/webview/bridge';

import type { BrowserSession } from './browserSession';

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;
type PartialRequest = Partial<RunRequest> & Pick<RunRequest, 'code'>;

/** Drives a loaded runner page through the protocol that the app uses. */
export class RunnerPage {
  private runId = 0;

  constructor(readonly session: BrowserSession) {}

  /** Removes and returns the page's oldest message, and waits for one if there is none. */
  takeMessage(): Promise<PageMessage> {
    return this.session.evaluate(`new Promise(function poll(resolve) {
      if (messages.length > 0) resolve(messages.shift());
      else setTimeout(poll, 4, resolve);
    })`);
  }

  /** Discards messages of other types and of earlier runs. */
  async waitForMessage<Type extends PageMessage['type']>(
    ...types: Type[]
  ): Promise<MessageOfType<Type>> {
    for (;;) {
      const message = await this.takeMessage();
      const isCurrent = !('runId' in message) || message.runId === this.runId;
      if (isCurrent && types.includes(message.type as Type)) return message as MessageOfType<Type>;
    }
  }

  async callFunction<Name extends keyof RunnerPageApi>(
    name: Name,
    ...args: Parameters<RunnerPageApi[Name]>
  ): Promise<void> {
    await this.session.evaluate(createCallScript(name, ...args));
  }

  /** Returns the runId. */
  async startRun(request: PartialRequest): Promise<number> {
    await this.callFunction('runPython', { stdin: '', ...request, runId: ++this.runId });
    return this.runId;
  }

  sendInput(text: string | null): Promise<void> {
    return this.callFunction('sendInput', { runId: this.runId, text });
  }

  async runCode(request: PartialRequest, options: RunOptions = {}): Promise<RunResult> {
    const stopRun = () => this.callFunction('stopPython');
    const run = createPendingRun({ stdin: '', ...request }, options, stopRun);
    await this.startRun(request);
    for (;;) {
      const message = await this.waitForMessage('output', 'inputRequested', 'result');
      if (message.type === 'output') run.recordEvents(message.events);
      else if (message.type === 'inputRequested') run.requestInput(message);
      else {
        run.resolve(message);
        return run.result;
      }
    }
  }
}
