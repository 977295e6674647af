export const run = {
  start: 'Run',
  stop: 'Stop',
  retry: 'Retry',
  preparing: 'Preparing Python…',
  startFailed: {
    title: 'Python could not start',
    message: 'Your code is safe. If this happens again, close other apps to free some memory.',
  },
  status: {
    running: 'Running',
    ok: 'Finished',
    error: 'Error',
    timeout: 'Stopped: time limit',
    stopped: 'Stopped',
  },
  errorOnLine: 'Error on line {{lineNumber}}',
  truncated: '…truncated',
  hintTitle: 'What went wrong',
} as const;
