import { parseDocument } from 'yaml';
import { z } from 'zod';

import { locateViolations, type Location, type Problem } from '@/scripts/content/problems';

/** Returns the value of `yamlText`, or appends its errors to `problems` and returns undefined. */
export function parseYaml<Value>(
  yamlText: string,
  schema: z.ZodType<Value>,
  location: Location,
  problems: Problem[],
): Value | undefined {
  const document = parseDocument(yamlText, { logLevel: 'error' });
  if (document.errors.length > 0) {
    for (const { message } of document.errors) problems.push({ ...location, message });
    return undefined;
  }
  const { data, error } = schema.safeParse(document.toJS());
  const violations = (error?.issues ?? []).map(({ path, message }) => ({
    field: z.core.toDotPath(path),
    message:
      path.length > 0 ? `${message}; found ${JSON.stringify(document.getIn(path))}` : message,
  }));
  problems.push(...locateViolations(location, violations));
  return data;
}
