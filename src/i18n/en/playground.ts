export const playground = {
  title: 'Playground',
  runnerState: {
    idle: 'Warming up',
    preparing: 'Warming up',
    ready: 'Python is ready',
    running: 'Python is busy',
    failed: 'Python is not ready',
  },
  newProgram: 'New program',
  saveStatus: { unchanged: 'saved', pending: 'saving…', saved: 'saved', failed: 'not saved' },
  clear: 'Clear',
  cleared: 'Cleared. Your code is kept in My programs.',
  stepThrough: 'Step through',
  stdin: {
    label: 'Input',
    heading: 'Input · one answer on each line',
    placeholder: 'Or leave it empty',
    answerCount_one: '1 answer',
    answerCount_other: '{{count, number}} answers',
    tooLong:
      'Input can have up to {{maxLength, number}} characters. Remove {{count, number}} to run.',
    keep: 'Keep these answers',
    kept: 'Your answers are now in Input.',
    keptUntilMasked: 'Kept the answers before the hidden one.',
  },
  examples: 'Examples',
  files: {
    title: 'Files',
    allFiles: 'All files',
    usage: '{{size}} of {{maxSize}} used. A program can keep up to {{maxCount}} files and folders.',
    exampleNote: 'The last run wrote these. An example starts every run without them.',
    emptyTitle: 'No files yet',
    emptyMessage:
      'Files that your program writes appear here, and are still there on its next run.',
    bytes_one: '1 byte',
    bytes_other: '{{count}} bytes',
    kilobytes: '{{value}} kB',
    megabytes: '{{value}} MB',
    emptyDirectory: 'Empty folder',
    emptyFile: 'There is nothing in it.',
    binaryFile:
      'This file is not plain text, so it cannot be shown. Your program can still open it.',
    delete: 'Delete',
    deletePrompt: 'Delete it for good?',
    confirmDelete: 'Yes, delete',
    notices: {
      overLimit: {
        title: 'Too much to keep',
        message:
          'A program can keep {{maxCount}} files and folders, up to {{maxSize}} in all. This run left more, so your files are as they were before it.',
      },
      discarded: {
        title: 'File changes not kept',
        message:
          'The program did not reach its end, so your files are as they were before this run.',
      },
      cleared: {
        title: 'File changes not kept',
        message: 'The previous run did not reach its end, so its changes to files were not kept.',
      },
      example: {
        title: 'Examples start with no files',
        message: 'Edit or save this example, and from then on its files are kept between runs.',
      },
    },
    saveExample: 'Save to My programs',
  },
} as const;
