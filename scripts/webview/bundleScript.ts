import { build } from 'esbuild';

/** The oldest WebViews that Pyodide supports. */
const TARGET_ENGINES = ['chrome112', 'safari16.4'];

/** Returns `entryPath` and its imports as one minified classic script. */
export async function bundleScript(
  entryPath: string,
  externalModules: string[] = [],
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    external: externalModules,
    target: TARGET_ENGINES,
    format: 'iife',
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}
