const startWithModule = 'Start with {{title}}';

export const placement = {
  title: 'Find your level',
  introduction:
    'The questions adapt to you. If one looks new, tap “I don’t know” rather than guess.',
  position: 'Question {{number}} of up to {{total}}',
  skip: 'I don’t know',
  next: 'Next',
  outcomes: {
    firstModule: { title: 'Start at the beginning', message: 'The course assumes no experience.' },
    beginner: { title: startWithModule, message: 'You have taken your first steps already.' },
    intermediate: { title: startWithModule, message: 'You know your way around the basics.' },
    advanced: { title: startWithModule, message: 'You know the core of the language.' },
    expert: { title: startWithModule, message: 'You know nearly all of this course.' },
    beyondCourse: {
      title: 'You know your Python',
      message: 'Prove it in the final test, or brush up with the last module.',
    },
  },
  modulePosition: 'Module {{order}} of {{total}}',
  moduleDetail_one: '{{count}} lesson · {{minutes}}\u00A0min',
  moduleDetail_other: '{{count}} lessons · {{minutes}}\u00A0min',
  moduleRange_one: 'Module {{firstOrder}}',
  moduleRange_other: 'Modules {{firstOrder}}\u00A0to\u00A0{{lastOrder}}',
  earlierLessonsOpen: 'Every earlier lesson stays open to you.',
  laterLessonsOpen: 'No lesson is locked, so you can always skip ahead.',
  startModule: 'Start Module {{order}}',
  startFromBeginning: 'Start from the beginning',
  takeFinalTest: 'Take the final test',
} as const;
