/** Worker thread that runs each request that it receives in one interpreter. */
import { parentPort, workerData } from 'node:worker_threads';

import { startInterpreter } from '@/webview/runner/interpreter';
import type { WorkerMessage } from '@/webview/runner/workerProtocol';

function postMessage(message: WorkerMessage): void {
  parentPort?.postMessage(message);
}

async function serveRequests(libraryArchivePath: string): Promise<void> {
  const interpreter = await startInterpreter({ stdLibURL: libraryArchivePath }, postMessage);
  parentPort?.on('message', interpreter.runRequest);
  postMessage({ type: 'ready' });
}

void serveRequests(workerData as string);
