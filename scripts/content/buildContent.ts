import { writeBundle } from '@/scripts/content/bundle/writeBundle';
import { checkReferences } from '@/scripts/content/checks/checkReferences';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { formatProblem, type Problem } from '@/scripts/content/problems';
import { fillTargetDrawings } from '@/scripts/content/python/targetDrawings';
import { loadContent } from '@/scripts/content/source/loadContent';
import type { ContentSource } from '@/scripts/content/source/types';
import { createNodeRunner, type NodeRunner } from '@/scripts/python/nodeRunner';

/** Starts Python only if a target is not cached. */
async function drawTargets({ exercises }: ContentSource): Promise<Problem[]> {
  let runner: NodeRunner | undefined;
  try {
    return await fillTargetDrawings(exercises, {
      runCode: async (request) => (runner ??= await createNodeRunner()).runCode(request),
    });
  } finally {
    await runner?.close();
  }
}

/**
 * Writes content.json, and the diagrams, covers and icons with their maps, to `outputDirectory`.
 * Rejects, naming each file and field, when the structure or a reference is invalid.
 */
export async function buildContent(
  outputDirectory: string,
  contentDirectory: string = CONTENT_DIRECTORY,
): Promise<void> {
  const { source, problems } = loadContent(contentDirectory);
  problems.push(...checkReferences(source), ...(await drawTargets(source)));
  if (problems.length > 0) {
    throw new Error(`Invalid content:\n${problems.map(formatProblem).join('\n')}`);
  }
  await writeBundle(source, outputDirectory);
}
