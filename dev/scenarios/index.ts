export { hundredThousandAnswers, practisedLearner, tenThousandAnswers } from './answerHistory';
export { allChallengesSolved, challengeInProgress, firstChallengeSolved } from './challenges';
export {
  activeStreak,
  brokenStreak,
  dayBeforeMilestone,
  removedDailyQuestion,
  tallDailyOptions,
  tenYearStreak,
} from './daily';
export { insertsFail, renderFails, statementsFail, statementsHang } from './failures';
export {
  activitiesDone,
  courseComplete,
  lastLessonOfCourse,
  lastLessonOfModule,
  lastLessonOfSecondModule,
  longestLessonTitle,
} from './learn';
export { largestCodeFont, learner } from './learner';
export { oneYearOfUse, tenYearsOfUse } from './longUse';
export { beginnerPlacement, expertPlacement, listsPlacement, placedAtLists } from './placement';
export { keyboardOpen, oversizedProgram, pythonStartFails, pythonStartHangs } from './playground';
export {
  missedTask,
  missedTaskWithKeyboard,
  mistakeDueTomorrow,
  twoMistakes,
  twoMistakesInLargestFont,
} from './practice';
export { fourPrograms, twoHundredPrograms, twoThousandPrograms } from './programs';
export { projectStarted } from './projects';
export {
  corruptStorage,
  fullDisk,
  notificationsDenied,
  reminderOnAndroid14,
  unreadableStorage,
} from './settings';
export { countdownTask, countdownTaskInLargestFont } from './tasks';
export {
  answeredRetake,
  failingAnswers,
  longQuestion,
  longTestHistory,
  lowScore,
  moduleTestAnswered,
  oneAttempt,
  passingAnswers,
  perfectAttempt,
  perfectFinalTest,
  removedQuestion,
  skippedQuestions,
  unfinishedRetake,
} from './tests';
