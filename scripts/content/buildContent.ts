import { writeBundle } from '@/scripts/content/bundle/writeBundle';
import { checkReferences } from '@/scripts/content/checks/checkReferences';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { formatProblem } from '@/scripts/content/problems';
import { loadContent } from '@/scripts/content/source/loadContent';

/**
 * Writes content.json, and the diagrams, covers and icons with their maps, to `outputDirectory`.
 * Rejects, naming each file and field, when the structure or a reference is invalid.
 */
export async function buildContent(
  outputDirectory: string,
  contentDirectory: string = CONTENT_DIRECTORY,
): Promise<void> {
  const { source, problems } = loadContent(contentDirectory);
  problems.push(...checkReferences(source));
  if (problems.length > 0) {
    throw new Error(`Invalid content:\n${problems.map(formatProblem).join('\n')}`);
  }
  await writeBundle(source, outputDirectory);
}
