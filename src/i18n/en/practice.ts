export const practice = {
  title: 'Practice',
  mastery: {
    levels: {
      new: 'New',
      needsWork: 'Needs work',
      gettingThere: 'Getting there',
      strong: 'Strong',
    },
  },
  card: {
    title: 'Practise your mistakes',
    due_one: '{{count}} question is due',
    due_other: '{{count}} questions are due',
    nextDue_one: 'All caught up · more tomorrow',
    nextDue_other: 'All caught up · more in {{count}} days',
  },
  empty: {
    title: 'Nothing to practise yet',
    message: 'Questions that you get wrong in lessons, tests and Daily will come back here.',
    caughtUpTitle: 'All caught up',
    action: 'Keep learning',
  },
  nextDue_one: 'Your next review is tomorrow.',
  nextDue_other: 'Your next review is in {{count}} days.',
  round: {
    position: '{{position}}/{{total}}',
    progress: 'Questions answered',
    pools: { check: 'From a quick check', test: 'From a test', daily: 'From Daily' },
    next: 'Next',
    finish: 'See summary',
  },
  summary: {
    title: 'Round complete',
    perfectTitle: 'A perfect round!',
    score: '{{correctCount}} of {{total}} correct.',
    stillDue_one: '{{count}} more question is due.',
    stillDue_other: '{{count}} more questions are due.',
    nextRound: 'Start another round',
    done: 'Done',
    incorrectSection: 'Worth another look',
    correctSection: 'You got these right',
  },
} as const;
