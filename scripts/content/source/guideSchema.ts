import { z } from 'zod';

import { frontMatterSchema, icon, slug, text } from '@/scripts/content/source/schemas';

/** The front matter of a guide.md. Its body has the format of a lesson's. */
export const guideSchema = frontMatterSchema.extend({
  order: z.int().positive(),
  summary: text,
  icon,
  afterModuleId: slug,
  introduces: z.array(text).default([]),
});
