import { readdirSync } from 'node:fs';

const READ_NAME_PATTERN = /^(count|find|get|list)[A-Z]/;

/** Returns the name of every function that a repository exports, except the reads. */
export function listWriteNames() {
  return readdirSync('src/database/repositories')
    .flatMap((fileName) =>
      Object.keys(jest.requireActual(`@/src/database/repositories/${fileName}`)),
    )
    .filter((name) => !READ_NAME_PATTERN.test(name));
}
