import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** Build tools that runtime packages declare as dependencies. */
const BUILD_TOOL_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime$)|^babel-/,
  /^@expo\/(config|env|fingerprint|image-utils|local-build|metro|expo-modules-macros)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(argparse|commander|comment-json|lightningcss|tinyglobby|ws|xml2js|yargs)$/,
];

/** Dependencies of code that the release omits: react-native-svg/css, web and development code. */
const UNUSED_PACKAGE_PATTERNS = [
  /^(css-select|css-tree)$/,
  /^(@egjs\/hammerjs|fontfaceobserver)$/,
  /^(debug|pretty-format)$/,
];

/** checkReleaseExport fails if a package that this list excludes is in the bundle. */
const EXCLUDED_PACKAGE_PATTERNS = [...BUILD_TOOL_PATTERNS, ...UNUSED_PACKAGE_PATTERNS];

/** Build tools that add their own code to the bundle, and none of their dependencies. */
const LEAF_PACKAGES = ['@expo/cli'];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** `require.resolve` cannot do this for a package whose `exports` omit package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) throw new Error(`Package "${name}" is not installed`);
  return findPackageDirectory(name, parentDirectory);
}

/** Returns the transitive dependencies that ship, keyed by directory. */
export function listRuntimePackages(): Map<string, PackageManifest> {
  const packages = new Map<string, PackageManifest>();
  function addDependencies(parentDirectory: string): void {
    for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
      if (EXCLUDED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = findPackageDirectory(name, parentDirectory);
      if (packages.has(directory)) continue;
      packages.set(directory, readManifest(directory));
      if (!LEAF_PACKAGES.includes(name)) addDependencies(directory);
    }
  }
  addDependencies(path.resolve());
  return packages;
}
