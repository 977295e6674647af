export const content = {
  code: {
    copy: 'Copy',
    copied: 'Copied',
    copyFailed: 'The code could not be copied.',
    tryInPlayground: 'Try in playground',
    step: 'Step',
    stepThrough: 'Step through',
    input: 'Input',
    output: 'Output',
    variableOutput: 'Output · differs each run',
  },
  diagram: {
    enlarge: 'Enlarge diagram: {{description}}',
    title: 'Diagram',
  },
  question: {
    options: 'Answers',
    option: {
      idle: '{{letter}}: {{text}}',
      selected: '{{letter}}: {{text}}',
      correct: '{{letter}}: {{text}}, correct answer',
      incorrect: '{{letter}}: {{text}}, incorrect answer',
    },
    correct: 'Correct',
    incorrect: 'Not quite',
    unanswered: 'Not answered',
    correctAnswer: 'Correct answer',
    yourAnswer: 'Your answer',
  },
  lessonLink: 'Lesson: {{title}}',
} as const;
