import { z } from 'zod';

import { code, literal, slug, text } from '@/scripts/content/source/schemas';
import { BLANK } from '@/src/content/gaps';

const line = code.regex(/^.*$/, 'Expected one line');

const commonFields = {
  id: slug,
  goal: text,
  code,
  stdin: z.string().optional(),
  expectedOutput: code,
  hint: text,
  explanation: text,
};

const blanksSchema = z
  .strictObject({
    ...commonFields,
    kind: z.literal('blanks'),
    answers: z.array(line).min(1).max(3),
    distractors: z.array(line).min(1),
  })
  .refine((task) => task.code.split(BLANK).length - 1 === task.answers.length, {
    path: ['answers'],
    message: `Expected one answer for each ${BLANK} in code`,
  });

const faultyLineSchema = z
  .strictObject({
    ...commonFields,
    kind: z.literal('faultyLine'),
    actualOutput: literal.default(''),
    actualError: text.optional(),
    lineNumber: z.int().positive(),
    repair: line,
    distractors: z.array(line).min(1).max(3),
  })
  .refine((task) => Boolean(task.code.split('\n')[task.lineNumber - 1]?.trim()), {
    path: ['lineNumber'],
    message: 'Expected the 1-based number of a non-blank line of code',
  });

const predictionSchema = z.strictObject({
  ...commonFields,
  kind: z.literal('prediction'),
  goal: text.default('What will this print?'),
});

export const taskSchema = z.discriminatedUnion('kind', [
  blanksSchema,
  faultyLineSchema,
  predictionSchema,
]);
