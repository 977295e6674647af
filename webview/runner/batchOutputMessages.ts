import type { PageMessage } from '@/src/python/pageProtocol';

const BATCH_DELAY_MS = 50;

type PostMessage = (message: PageMessage) => void;

/**
 * Joins the `output` messages of BATCH_DELAY_MS into one, and posts any other message at once. The
 * first one waits too: an animation would flicker if its clear arrived before the rest of the frame.
 */
export function batchOutputMessages(postMessage: PostMessage): PostMessage {
  let batch: Extract<PageMessage, { type: 'output' }> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushBatch(): void {
    clearTimeout(timer);
    if (batch) postMessage(batch);
    batch = null;
  }

  return (message) => {
    if (message.type !== 'output') {
      flushBatch();
      postMessage(message);
    } else if (batch) {
      batch.events = batch.events.concat(message.events);
    } else {
      batch = { ...message };
      timer = setTimeout(flushBatch, BATCH_DELAY_MS);
    }
  };
}
