import { CHALLENGE_STATES } from './challenges';
import { CONSOLE_STATES } from './console';
import { DAILY_STATES } from './daily';
import { DRAWING_STATES } from './drawing';
import { EXERCISE_STATES } from './exercises';
import { FAILURE_STATES } from './failures';
import { LEARN_STATES } from './learn';
import { PLACEMENT_STATES } from './placement';
import { PLAYGROUND_STATES } from './playground';
import { PRACTICE_STATES } from './practice';
import { PROGRAM_STATES } from './programs';
import { PROJECT_STATES } from './projects';
import { REFERENCE_STATES } from './reference';
import { SEARCH_STATES } from './search';
import { SETTINGS_STATES } from './settings';
import { TASK_STATES } from './tasks';
import { TEST_STATES } from './tests';
import { TRACE_STATES } from './trace';

export const APP_STATES = {
  ...CHALLENGE_STATES,
  ...CONSOLE_STATES,
  ...DAILY_STATES,
  ...DRAWING_STATES,
  ...EXERCISE_STATES,
  ...FAILURE_STATES,
  ...LEARN_STATES,
  ...PLACEMENT_STATES,
  ...PLAYGROUND_STATES,
  ...PRACTICE_STATES,
  ...PROGRAM_STATES,
  ...PROJECT_STATES,
  ...REFERENCE_STATES,
  ...SEARCH_STATES,
  ...SETTINGS_STATES,
  ...TASK_STATES,
  ...TEST_STATES,
  ...TRACE_STATES,
};
