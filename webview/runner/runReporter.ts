import type { PageMessage, PageRunRequest } from '@/src/python/pageProtocol';
import { createRunRecorder, type RunEvent, type RunOutcome } from '@/src/python/runRecorder';
import { postToApp } from '@/webview/postToApp';

const BATCH_INTERVAL_MS = 50;

export interface RunReporter {
  reportEvent: (event: RunEvent) => void;
  reportOutcome: (outcome: RunOutcome) => void;
}

/** Posts a run to the app: the first event at once, then at most one batch per BATCH_INTERVAL_MS. */
export function createRunReporter(request: PageRunRequest): RunReporter {
  const { runId } = request;
  const recorder = createRunRecorder(request);
  const pendingEvents: RunEvent[] = [];
  let isThrottled = false;

  function flushEvents(): void {
    isThrottled = pendingEvents.length > 0;
    if (!isThrottled) return;
    postToApp<PageMessage>({ type: 'output', runId, events: pendingEvents.splice(0) });
    setTimeout(flushEvents, BATCH_INTERVAL_MS);
  }

  function reportEvent(event: RunEvent): void {
    // Steps reach the app only as events: the result would repeat megabytes of them.
    if (event.type !== 'step') recorder.recordEvent(event);
    pendingEvents.push(event);
    if (!isThrottled) flushEvents();
  }

  function reportOutcome(outcome: RunOutcome): void {
    flushEvents();
    postToApp<PageMessage>({ type: 'result', runId, ...recorder.createResult(outcome) });
  }

  return { reportEvent, reportOutcome };
}
