/** Usage: npm run content:diagrams -- [PATH…] */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderDiagramPreview } from '@/scripts/content/diagrams/renderDiagram';
import { CONTENT_DIRECTORY, listFiles, ROOT_DIRECTORY } from '@/scripts/content/paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/diagrams');

const paths = process.argv.slice(2);
const diagramFiles = listFiles(paths.length > 0 ? paths : [CONTENT_DIRECTORY]).filter(
  (file) => path.basename(file) === 'diagram.svg',
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const file of diagramFiles) {
  const outputFile = path.join(OUTPUT_DIRECTORY, `${path.basename(path.dirname(file))}.png`);
  try {
    writeFileSync(outputFile, renderDiagramPreview(readFileSync(file, 'utf8')));
    console.log(path.relative(ROOT_DIRECTORY, outputFile));
  } catch (error) {
    console.error(`${path.relative(ROOT_DIRECTORY, file)}: ${String(error)}`);
    process.exitCode = 1;
  }
}
