/** Schemas of the source files that `docs/exercise-format.md` describes. */
import { z } from 'zod';

import { code, frontMatterSchema, literal, slug, text } from '@/scripts/content/source/schemas';

const CHALLENGE_KINDS = ['write', 'debug', 'build', 'drawing'] as const;
export const CHALLENGE_DIFFICULTIES = ['easy', 'medium', 'hard'] as const;

const EXPECTATION_FIELDS = ['expectedOutput', 'expectedValue', 'expectedError', 'expectedDrawing'];
const FEATURE_FIELDS = ['requiresAnyOf', 'forbids'];
const CONSTRUCT_FIELDS = ['description', ...FEATURE_FIELDS];

const variableName = z.string().regex(/^[A-Za-z_]\w*$/);
const expression = text.regex(/^.*$/, 'Expected an expression on one line');

function hasAnyField(entry: object, fields: string[]): boolean {
  return fields.some((field) => field in entry);
}

const drawingSchema = z
  .strictObject({
    altText: text,
    aspects: z.array(z.enum(['lineColors', 'fills', 'fillColors'])).optional(),
  })
  .refine(
    ({ aspects = [] }) => aspects.includes('fills') || !aspects.includes('fillColors'),
    'The aspect fillColors needs fills',
  )
  // `fillTargetDrawings` sets it.
  .transform((drawing) => ({ ...drawing, encodedDrawing: '' }));

const caseSchema = z
  .strictObject({
    isHidden: z.literal(true).optional(),
    stdin: z.string().optional(),
    files: z.record(z.string(), z.string()).optional(),
    startingValues: z.record(variableName, expression).optional(),
    testCode: code.optional(),
    expectedOutput: literal.optional(),
    expectedValue: text.optional(),
    expectedError: text.optional(),
    expectedDrawing: drawingSchema.optional(),
    description: text.optional(),
    requiresAnyOf: z.array(text).min(1).optional(),
    forbids: z.array(text).min(1).optional(),
  })
  .refine(
    (entry) => hasAnyField(entry, [...EXPECTATION_FIELDS, ...FEATURE_FIELDS]),
    `A case needs one of ${[...EXPECTATION_FIELDS, ...FEATURE_FIELDS].join(', ')}`,
  )
  .refine(
    (entry) => 'testCode' in entry || !hasAnyField(entry, ['expectedValue', 'expectedError']),
    'expectedValue and expectedError need testCode',
  )
  .refine(
    (entry) => 'description' in entry || !hasAnyField(entry, FEATURE_FIELDS),
    'requiresAnyOf and forbids need a description',
  )
  .refine(
    (entry) =>
      !('description' in entry) ||
      Object.keys(entry).every((field) => CONSTRUCT_FIELDS.includes(field)),
    'A case with a description may have only requiresAnyOf and forbids',
  );

const sharedFields = {
  title: text,
  estMinutes: z.int().positive(),
  task: text,
  solutionCode: code,
  solutionNote: text,
  wrongAnswers: z.array(z.strictObject({ code, message: text })).min(1),
  hints: z.array(text).min(2),
  cases: z.array(caseSchema).min(1),
  equivalentMutants: z.array(z.strictObject({ from: text, to: text, reason: text })).default([]),
};

export const lessonExerciseSchema = z.strictObject({
  id: slug,
  ...sharedFields,
  starterCode: literal,
  distractorLines: z.array(code),
});

export const challengeSchema = z.strictObject({
  ...sharedFields,
  kind: z.enum(CHALLENGE_KINDS),
  difficulty: z.enum(CHALLENGE_DIFFICULTIES),
  lessonId: slug,
  previews: frontMatterSchema.shape.previews,
  isClassic: z.boolean().default(false),
  starterCode: literal.default(''),
});
