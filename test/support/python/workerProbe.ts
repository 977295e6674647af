import type { RunnerPage } from './runnerPage';

interface WorkerProbeResult {
  maxTouchPoints: number;
  /** The result of requesting the probe's URL with the worker's original `fetch`. */
  fetchResult: 'reached' | 'blocked';
}

const WORKER_SCRIPT = `
  const nativeFetch = fetch.bind(self);
  self.addEventListener('message', async (event) => {
    const [port] = event.ports;
    if (!port) return;
    event.stopImmediatePropagation();
    const fetchResult = await nativeFetch(event.data).then(() => 'reached', () => 'blocked');
    port.postMessage({ maxTouchPoints: navigator.maxTouchPoints, fetchResult });
  });`;

/** Runs before the page's script, and adds a listener to each worker that the page starts. */
export const WORKER_PROBE_SCRIPT = `
  window.Blob = class extends Blob {
    constructor(parts, options) {
      super([${JSON.stringify(WORKER_SCRIPT)}, ...parts], options);
    }
  };
  window.Worker = class extends Worker {
    constructor(workerUrl, options) {
      super(workerUrl, options);
      window.probeWorker = (url) => new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }) => resolve(data);
        this.postMessage(url, [port2]);
      });
    }
  };`;

export function probeWorker({ session }: RunnerPage, url = 'data:,'): Promise<WorkerProbeResult> {
  return session.evaluate(`probeWorker(${JSON.stringify(url)})`);
}
