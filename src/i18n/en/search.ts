export const search = {
  placeholder: 'Topic, symbol or error',
  clear: 'Clear search',
  glossary: 'Glossary',
  termCount_one: '{{count}} term',
  termCount_other: '{{count}} terms',
  initials: 'First letter',
  allTerms: 'All',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  kind: {
    glossary: 'Glossary',
    lesson: 'Lesson · {{module}}',
    project: 'Project',
    example: 'Playground example',
  },
  alias: 'Related to',
  noResults: {
    title: 'Nothing found',
    message: 'Try another word, or look through the glossary.',
    action: 'Browse the glossary',
  },
} as const;
