export const run = {
  start: 'Run',
  stop: 'Stop',
  play: 'Play it yourself',
  playHint: 'You type each answer when the program asks.',
  retry: 'Retry',
  preparing: 'Preparing Python…',
  startFailed: {
    title: 'Python could not start',
    message: 'Your code is safe. If this happens again, close other apps to free some memory.',
  },
  status: {
    running: 'Running',
    waiting: 'Waiting for you',
    ok: 'Finished',
    error: 'Error',
    timeout: 'Stopped: time limit',
    stopped: 'Stopped',
  },
  output: {
    idle: 'Tap Run, and what your program prints appears here.',
    empty: 'The program printed nothing. Use `print()` to see a value.',
    interrupted: 'Nothing was printed.',
    waiting: 'Nothing printed yet',
  },
  errorOnLine: 'Error on line {{lineNumber}}',
  goToLine: 'Go to line {{lineNumber}}',
  truncated: '…truncated',
  hintTitle: 'What went wrong',
  console: {
    open: 'Answer',
    close: 'Back to the code',
    answer: 'Your answer',
    maskedAnswer: 'Your hidden answer',
    send: 'Send',
    endInput: 'End input',
    endInputHint: 'Tells the program that there are no more answers.',
    queued_one: '1 answer is waiting',
    queued_other: '{{count, number}} answers are waiting',
    answerTooLong:
      'An answer can have up to {{maxLength, number}} characters. Remove {{count, number}} to send it.',
    linesTooLong:
      'You can send up to {{maxLength, number}} characters at once. Remove {{count, number}}.',
  },
  asleep: {
    title: 'It was mostly asleep',
    message: 'A program gets 5 seconds, and this one spent most of them in `sleep`.',
    extendedMessage:
      'A minute is the longest that a program can run. Shorten its `sleep` calls, or make its loop end sooner.',
    extend: 'Let it run for a minute',
  },
} as const;
