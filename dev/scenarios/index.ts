export {
  activeStreak,
  brokenStreak,
  dayBeforeMilestone,
  removedDailyQuestion,
  tenYearStreak,
} from './daily';
export { courseComplete, lastLessonOfCourse, lastLessonOfModule } from './learn';
export { learner } from './learner';
export { mistakeDueTomorrow, twelveMistakes, twoMistakes } from './practice';
