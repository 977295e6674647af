/** The source format of a cheat sheet, which `docs/reference-content.md` describes. */
import { z } from 'zod';

import type { Location } from '@/scripts/content/problems';
import { code, patternSchema, slug, text } from '@/scripts/content/source/schemas';

const variableName = z.string().regex(/^[\w.]+$/, 'Expected a name, or a dotted attribute');

const snippetSchema = z
  .strictObject({
    code,
    stdin: z.string().optional(),
    output: code.optional(),
    value: text.optional(),
    variables: z.record(variableName, text).optional(),
    error: text.optional(),
    resultPattern: patternSchema.optional(),
  })
  .refine(
    ({ output, value, variables, error }) => (output ?? value ?? variables ?? error) !== undefined,
    'Expected output, value, variables or error',
  )
  .refine(
    ({ value, variables, error, resultPattern }) =>
      error === undefined || (value ?? variables ?? resultPattern) === undefined,
    'error excludes value, variables and resultPattern',
  );

const rowSchema = snippetSchema.safeExtend({
  id: slug,
  changes: z.array(variableName).default([]),
  explanation: text,
  lessonId: slug,
});

const trapSchema = z.strictObject({ text, proof: snippetSchema.optional() });

const sectionSchema = z.strictObject({
  id: slug,
  title: text,
  setupCode: code.optional(),
  rows: z.array(rowSchema).min(1),
  traps: z.array(trapSchema).default([]),
});

export const cheatSheetSchema = z.strictObject({ sections: z.array(sectionSchema).min(1) });

export type SourceSnippet = z.output<typeof snippetSchema>;
export type SourceSection = z.output<typeof sectionSchema>;

export interface SourceCheatSheet {
  moduleId: string;
  sections: SourceSection[];
  location: Location;
}

interface SectionFields {
  moduleId: string;
  setupCode?: string;
  location: Location;
}

export type SourceRow = z.output<typeof rowSchema> & SectionFields;
export type SourceTrap = z.output<typeof trapSchema> & SectionFields;

export function listRows({ moduleId, sections, location }: SourceCheatSheet): SourceRow[] {
  return sections.flatMap(({ rows, setupCode }) =>
    rows.map((row) => ({ ...row, moduleId, setupCode, location: { ...location, field: row.id } })),
  );
}

export function listTraps({ moduleId, sections, location }: SourceCheatSheet): SourceTrap[] {
  return sections.flatMap(({ id, traps, setupCode }) =>
    traps.map((trap, index) => ({
      ...trap,
      moduleId,
      setupCode,
      location: { ...location, field: `${id}.traps[${index}]` },
    })),
  );
}
