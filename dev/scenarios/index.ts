export { courseComplete, lastLessonOfCourse, lastLessonOfModule } from './learn';
export { learner } from './learner';
