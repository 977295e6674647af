import MarkdownIt from 'markdown-it';

import { checkErrorHint } from '@/scripts/content/checks/checkErrorHint';
import { fillHintTemplate, selectErrorHint, shortenHint } from '@/src/python/errorHints';
import type { RunResult } from '@/src/python/types';
import {
  createContext,
  createErrorResult,
  createFakeInterpreter,
  formatViolations,
  LOCATION,
} from '@/test/unit/content/fixtures';

const FALLBACK_HINT = {
  id: 'key-fallback',
  exceptionType: 'KeyError',
  hintTemplate: 'The key is missing.',
  lessonId: 'printing',
  sampleCode: '{}[1]',
  location: LOCATION,
};
const SPECIFIC_HINT = { ...FALLBACK_HINT, id: 'string-key', messagePattern: "^'(.*)'$" };
const HINTS = [FALLBACK_HINT, SPECIFIC_HINT];

describe('selectErrorHint', () => {
  it('prefers a matching pattern to an earlier fallback', () => {
    expect(selectErrorHint(HINTS, { type: 'KeyError', message: "'tea'" })?.id).toBe('string-key');
  });

  it('prefers a hint that reads the failing line to one that reads the message', () => {
    const hints = [...HINTS, { ...FALLBACK_HINT, id: 'line', linePattern: '^del ' }];
    const query = { type: 'KeyError', message: "'a'", lineNumber: 2, code: 'if x:\n  del x["a"]' };

    expect(selectErrorHint(hints, query)?.id).toBe('line');
  });

  it('returns the fallback when no pattern matches', () => {
    expect(selectErrorHint(HINTS, { type: 'KeyError', message: '1' })?.id).toBe('key-fallback');
  });

  it('takes the hint of the nearest base class that has one', () => {
    const hints = [{ ...FALLBACK_HINT, id: 'exception', exceptionType: 'Exception' }, ...HINTS];
    const error = {
      type: 'TeaError',
      baseTypes: ['ShopError', 'KeyError', 'Exception'],
      message: '1',
    };

    expect(selectErrorHint(hints, error)?.id).toBe('key-fallback');
  });

  it('returns no hint of another exception type', () => {
    expect(selectErrorHint(HINTS, { type: 'ValueError', message: "'tea'" })).toBeUndefined();
  });
});

describe('fillHintTemplate', () => {
  it.each([
    ['No key $1.', '__init__ *a* `b` [c](d)', 'No key __init__ *a* `b` [c](d).'],
    ['No key $1.', '$1', 'No key $1.'],
    ['No key `$1`.', '__init__', 'No key <code>__init__</code>.'],
    ['No key `$1`.', '`*a*`', 'No key <code>`*a*`</code>.'],
  ])('fills %j with %j as literal text', (hintTemplate, key, expectedHtml) => {
    const markdown = fillHintTemplate(
      { ...SPECIFIC_HINT, hintTemplate },
      { type: 'KeyError', message: `'${key}'` },
    );
    expect(new MarkdownIt().renderInline(markdown)).toBe(expectedHtml);
  });
});

describe('checkErrorHint', () => {
  it.each<[string, Partial<RunResult>]>([
    ['The sample raises no exception', {}],
    ['The sample selects key-fallback', createErrorResult('KeyError', '1')],
    ['The sample selects no hint', { status: 'timeout' }],
  ])('reports "%s"', async (expected, result) => {
    const context = createContext(
      createFakeInterpreter(() => result),
      { errorHints: HINTS },
    );
    expect(formatViolations(await checkErrorHint(SPECIFIC_HINT, context))).toContain(expected);
  });

  it('accepts a TimeLimit sample that times out', async () => {
    const hint = { ...FALLBACK_HINT, exceptionType: 'TimeLimit' };
    const interpreter = createFakeInterpreter(() => ({ status: 'timeout' }));
    expect(await checkErrorHint(hint, createContext(interpreter, { errorHints: [hint] }))).toEqual(
      [],
    );
  });

  it('accepts a hint that was loaded separately from the course', async () => {
    const interpreter = createFakeInterpreter(() => createErrorResult('KeyError', "'tea'"));
    const context = createContext(interpreter, { errorHints: HINTS });

    expect(await checkErrorHint({ ...SPECIFIC_HINT }, context)).toEqual([]);
  });

  it('reports a placeholder without a group', async () => {
    const hint = { ...SPECIFIC_HINT, hintTemplate: 'No key $1 in $2.' };
    const interpreter = createFakeInterpreter(() => createErrorResult('KeyError', "'tea'"));
    const violations = await checkErrorHint(
      hint,
      createContext(interpreter, { errorHints: [hint] }),
    );
    expect(formatViolations(violations)).toBe('hintTemplate: No pattern has a group for "$2"');
  });
});

describe('shortenHint', () => {
  it('does not end the sentence inside a code span', () => {
    const hint = { ...SPECIFIC_HINT, hintTemplate: 'No `from ... import` ran. Add one.' };

    expect(shortenHint(hint).hintTemplate).toBe('No `from ... import` ran.');
  });
});
