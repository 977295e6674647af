/** Schemas of the source files that `docs/content.md` describes. */
import { z } from 'zod';

export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced', 'expert'] as const;
export const CATEGORIES = ['syntax', 'output', 'logic', 'concept', 'problem-solving'] as const;
export const OPTION_COUNT = 4;
export const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

function runsWithoutError(action: () => unknown): boolean {
  try {
    action();
    return true;
  } catch {
    return false;
  }
}

export const slug = z.string().regex(SLUG_PATTERN, 'Expected a kebab-case slug');
export const text = z.string().trim().min(1);
/** Code and output keep their leading white space. */
export const literal = z.string().overwrite((value) => value.replace(/\n+$/, ''));
export const code = literal.min(1);
const positiveInteger = z.int().positive();
const difficulty = z.enum(DIFFICULTIES);
export const icon = slug.refine(
  (name) => runsWithoutError(() => require.resolve(`lucide-react-native/icons/${name}`)),
  'Unknown Lucide icon',
);

export const patternSchema = code.refine(
  (source) => runsWithoutError(() => new RegExp(source)),
  'Invalid regular expression',
);

export const moduleSchema = z.strictObject({
  order: positiveInteger,
  title: text,
  summary: text,
  level: difficulty,
  lessons: z.array(z.strictObject({ id: slug, introduces: z.array(text).default([]) })).min(1),
});

export const frontMatterSchema = z.strictObject({
  title: text,
  estMinutes: positiveInteger,
  previews: z.record(z.string(), text).default({}),
});

const proofSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('output') }),
  z.strictObject({ kind: z.literal('value'), expression: text }),
  z.strictObject({
    kind: z.literal('completion'),
    template: code.optional(),
    expectedOutput: literal.optional(),
    expectedError: text.optional(),
  }),
]);

export const quickCheckSchema = z.strictObject({
  id: slug,
  category: z.enum(CATEGORIES),
  stem: text,
  code: code.optional(),
  stdin: z.string().optional(),
  optionFormat: z.enum(['code', 'text']),
  options: z.array(code).length(OPTION_COUNT),
  correctIndex: z
    .int()
    .min(0)
    .max(OPTION_COUNT - 1),
  explanation: text,
  proof: proofSchema.optional(),
});

export const questionSchema = quickCheckSchema.extend({ lessonId: slug });

export const testSchema = z.strictObject({
  order: positiveInteger,
  title: text,
  difficulty,
  moduleIds: z.array(slug).min(1),
  questions: z.array(questionSchema).min(1),
});

export const glossaryEntrySchema = z
  .strictObject({
    id: slug,
    term: text,
    aliases: z.array(text).default([]),
    definition: text,
    code: code.optional(),
    expectedOutput: literal.optional(),
    lessonId: slug,
  })
  .refine(
    (entry) => (entry.code === undefined) === (entry.expectedOutput === undefined),
    'code and expectedOutput must be given together',
  );

export const projectSchema = z.strictObject({
  order: positiveInteger,
  title: text,
  level: difficulty,
  afterModuleId: slug,
  previews: z.record(z.string(), text).default({}),
  summary: text,
  overview: text,
  lessonIds: z.array(slug).min(1),
  steps: z.array(z.strictObject({ title: text, text, lessonIds: z.array(slug).default([]) })),
  explanation: text,
  extensions: z.array(
    z.strictObject({
      title: text,
      text,
      lessonIds: z.array(slug).min(1),
      example: z
        .strictObject({ code, stdin: z.string().optional(), expectedOutput: code })
        .optional(),
    }),
  ),
  runnable: z.boolean(),
  sampleStdin: z.string().optional(),
  sampleSeed: z.int().optional(),
  expectedOutput: code,
  outputPattern: patternSchema.optional(),
  invalidInputCases: z
    .array(z.strictObject({ stdin: z.string(), expectedMessage: text }))
    .default([]),
});

export const playgroundExampleSchema = z
  .strictObject({
    id: slug,
    title: text,
    summary: text,
    code,
    stdin: z.string().optional(),
    expectedOutput: literal.optional(),
    outputPattern: patternSchema.optional(),
  })
  .refine(
    (example) => (example.expectedOutput ?? example.outputPattern) !== undefined,
    'An example needs expectedOutput or outputPattern',
  );

export const playgroundTopicSchema = z.strictObject({
  order: positiveInteger,
  topic: text,
  examples: z.array(playgroundExampleSchema).min(1),
});

export const errorHintSchema = z.strictObject({
  id: slug,
  exceptionType: text,
  messagePattern: patternSchema.optional(),
  linePattern: patternSchema.optional(),
  statementPattern: patternSchema.optional(),
  matchesKeywordTypo: z.literal(true).optional(),
  hintTemplate: text,
  lessonId: slug,
  sampleCode: code,
  sampleStdin: z.string().optional(),
});
