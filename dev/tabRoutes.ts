export const LEARN_TAB_ROUTE = { name: 'Tabs', params: { screen: 'LearnTab' } } as const;
export const TESTS_TAB_ROUTE = { name: 'Tabs', params: { screen: 'TestsTab' } } as const;
export const DAILY_TAB_ROUTE = { name: 'Tabs', params: { screen: 'DailyTab' } } as const;
export const PROJECTS_TAB_ROUTE = { name: 'Tabs', params: { screen: 'ProjectsTab' } } as const;
export const PLAYGROUND_TAB_ROUTE = { name: 'Tabs', params: { screen: 'PlaygroundTab' } } as const;
