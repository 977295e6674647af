export const progress = {
  title: 'Your progress',
  open: 'Progress',
  totals: {
    lessons_one: 'lesson',
    lessons_other: 'lessons',
    programs_one: 'program solved',
    programs_other: 'programs solved',
    tests_one: 'test passed',
    tests_other: 'tests passed',
  },
  calendar: {
    title_zero: 'No days of study',
    title_one: '{{count}} day of study',
    title_other: '{{count}} days of study',
    range: 'The last {{count}} weeks',
    month_one: '{{month}}: {{count}} day',
    month_other: '{{month}}: {{count}} days',
  },
  weakLessons: {
    title: 'Worth another look',
    practise: 'Practise',
    practiseLabel: 'Practise {{title}}',
    emptyTitle: 'No weak spots yet',
    emptyDetail: 'Test yourself with a mixed round',
  },
  placement: { title: 'Find your level', detail: 'Up to {{count}} questions' },
} as const;
