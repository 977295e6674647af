import { contentBundle } from '@/src/content/bundle';

export const BUNDLED_PROGRAMS = [
  ...contentBundle.playgroundExamples.map(({ code }) => code),
  ...contentBundle.exercises.map(({ solutionCode }) => solutionCode),
  ...contentBundle.projects.map(({ solutionCode }) => solutionCode),
];
