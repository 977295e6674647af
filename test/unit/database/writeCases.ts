import {
  insertAnswerEvents,
  recordAnswers,
  recordPracticeAnswer,
} from '@/src/database/repositories/answerEvents';
import { recordDailyAnswer } from '@/src/database/repositories/dailyEntries';
import { markExerciseSolved, saveExerciseWork } from '@/src/database/repositories/exerciseProgress';
import { recordExerciseAnswer, recordItemAnswer } from '@/src/database/repositories/lessonAnswers';
import {
  recordLessonOpened,
  saveScrollPosition,
  setLessonCompletion,
} from '@/src/database/repositories/lessonProgress';
import { recordPlacementAnswer } from '@/src/database/repositories/placements';
import {
  scheduleLessonReview,
  updatePracticeCards,
} from '@/src/database/repositories/practiceCards';
import { deleteProgramFile, replaceProgramFiles } from '@/src/database/repositories/programFiles';
import {
  deleteProgram,
  duplicateProgram,
  renameProgram,
  restoreProgram,
} from '@/src/database/repositories/programList';
import {
  saveProgram,
  saveTabProgram,
  selectTabProgram,
} from '@/src/database/repositories/programs';
import { setThumbnail } from '@/src/database/repositories/programThumbnails';
import { addVersion } from '@/src/database/repositories/programVersions';
import { ensureProjectProgram } from '@/src/database/repositories/projectPrograms';
import { adjustCodeFontSize, updateSettings } from '@/src/database/repositories/settings';
import {
  deleteAttempt,
  openAttempt,
  saveAnswer,
  saveCurrentIndex,
  submitAttempt,
} from '@/src/database/repositories/testAttempts';
import { resetProgress } from '@/src/database/resetProgress';
import { createQuestionEvent } from '@/src/domain/answerEvents';
import { catalog } from '@/test/support/testDatabase';

export const now = new Date(2027, 0, 8, 12);
const attemptId = 'in-progress-first-steps';
const lessonId = 'first-program';
const question = { id: 'question', lessonId, correctIndex: 0 };
const mistake = createQuestionEvent('check', { question, chosenIndex: 1 }, now);
const version = { kind: 'edit', code: 'old = 1', createdAt: now };
const files = [{ path: 'new.txt', base64: 'YQ==' }];
export const program = { id: 'program-1', code: 'x = 1', stdin: '', versions: [version] };
const deletedProgram = {
  program: { id: 'deleted', name: 'Dice', code: 'roll()', stdin: '', updatedAt: now },
  versions: [version],
  files,
  wasOpen: true,
};
const work = {
  exerciseId: 'new',
  mode: 'editor',
  code: '',
  orderedLines: [],
  revealedHintCount: 0,
};

/** Each repository function that writes, with arguments that change the seeded database. */
export const WRITES = [
  [recordLessonOpened, lessonId, now],
  [setLessonCompletion, { lessonId: 'new', completed: true }, now],
  [saveScrollPosition, { lessonId, blockIndex: 4, scrollOffset: -20 }],
  [openAttempt, { test: catalog.getTest('numbers-and-strings'), newAttemptId: 'new' }, now],
  [
    openAttempt,
    {
      test: { ...catalog.getTest('numbers-and-strings'), id: 'first-steps' },
      newAttemptId: 'unused',
    },
    now,
  ],
  [saveAnswer, { attemptId: 'in-progress-conditions-and-loops', questionIndex: 9, chosenIndex: 1 }],
  [saveCurrentIndex, { attemptId, questionIndex: 3 }],
  [submitAttempt, { attemptId, findQuestion: catalog.findQuestion }, now],
  [deleteAttempt, attemptId],
  [deleteAttempt, 'attempt-1'],
  [
    recordPlacementAnswer,
    { placement: { id: 2, answers: [], level: 1 }, answer: { question, chosenIndex: null } },
    now,
  ],
  [recordDailyAnswer, { date: '2027-01-08', question, chosenIndex: 1 }, now],
  [
    recordPracticeAnswer,
    { source: 'review', itemId: 'question', lessonId, response: 1, isCorrect: false },
    now,
  ],
  [
    recordItemAnswer,
    { source: 'check', itemId: 'question', lessonId: 'lesson', response: 1, isCorrect: false },
    now,
  ],
  [
    recordExerciseAnswer,
    { exercise: { id: 'new', lessonId, kind: 'lesson' }, work, isCorrect: true },
    now,
  ],
  [
    recordExerciseAnswer,
    { exercise: { id: 'new', lessonId, kind: 'challenge' }, work, isCorrect: true },
    now,
  ],
  [insertAnswerEvents, [mistake]],
  [recordAnswers, [mistake]],
  [updatePracticeCards, [mistake]],
  [scheduleLessonReview, 'new', now],
  [saveProgram, program, now],
  [saveTabProgram, program, now],
  [ensureProjectProgram, { id: 'quiz', title: 'Quiz', starterCode: 'ask()' }, now],
  [selectTabProgram, { programId: program.id }],
  [renameProgram, { programId: program.id, name: 'Dice' }],
  [duplicateProgram, { programId: 'program-0', copyId: 'copy', name: 'Copy' }, now],
  [deleteProgram, { programId: 'program-0', replacementId: 'new' }],
  [restoreProgram, deletedProgram],
  [setThumbnail, { programId: 'program-2', thumbnail: null }],
  [addVersion, 'program/program-0', version, now],
  [replaceProgramFiles, { programId: 'program-0', files }],
  [deleteProgramFile, { programId: 'program-0', path: 'scores.txt' }],
  [saveExerciseWork, { ...work, versions: [version] }, now],
  [markExerciseSolved, work, now],
  [updateSettings, { theme: 'dark' }],
  [adjustCodeFontSize, 1],
  [resetProgress],
].map(([write, ...inputs]) => ({ name: write.name, write, inputs }));
