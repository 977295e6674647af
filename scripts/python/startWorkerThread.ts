import path from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts the TypeScript file `filename` of this directory in a worker thread. */
export function startWorkerThread(filename: string, options: WorkerOptions): Worker {
  return new Worker(path.join(__dirname, filename), {
    ...options,
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
}
