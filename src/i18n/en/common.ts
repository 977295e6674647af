export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  moreBelow: 'More below',
  search: 'Search',
  settings: 'Settings',
  tryAgain: 'Try again',
  saveFailed: 'That was not saved. Check that your phone has free space, then try again.',
  refetchFailed: 'This screen may be out of date. Your saved progress is safe.',
  unsavedCode: {
    title: 'Leave without saving?',
    message: 'Your latest changes could not be saved. To keep them, free up some space first.',
    stay: 'Stay here',
    leave: 'Leave anyway',
  },
  loadFailed: {
    title: 'This could not be loaded',
    message: 'Snakelet could not read its data on this phone. Nothing has been deleted.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Snakelet hit an unexpected problem. Your saved progress is safe.',
  },
  tabs: {
    LearnTab: 'Learn',
    TestsTab: 'Tests',
    DailyTab: 'Daily',
    ProjectsTab: 'Projects',
    PlaygroundTab: 'Playground',
  },
  difficulty: {
    beginner: 'Beginner',
    intermediate: 'Intermediate',
    advanced: 'Advanced',
    expert: 'Expert',
  },
} as const;
