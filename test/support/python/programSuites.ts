import { DESKTOP_CASES } from './desktopCases';
import { ISOLATION_CASES } from './isolationCases';
import { STREAM_CASES } from './streamCases';
import { TRACEBACK_CASES } from './tracebackCases';

/** The page and the Node runner must give the same result for each of these programs. */
export const PROGRAM_SUITES = [
  { title: 'standard streams', programCases: STREAM_CASES },
  { title: 'tracebacks', programCases: TRACEBACK_CASES },
  { title: 'desktop behaviour', programCases: DESKTOP_CASES },
  { title: 'isolation between runs', programCases: ISOLATION_CASES },
];
