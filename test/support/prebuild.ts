import { XML, type AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listRuntimePackages } from '@/scripts/licenses/listRuntimePackages';

export function runProjectCommand(projectDirectory: string, command: string, args: string[]) {
  return execFileSync(path.resolve('node_modules/.bin', command), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

/** Generates both native projects in a temporary copy of the app, and returns its directory. */
export function prebuildProject() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'snakelet-prebuild-'));
  for (const source of [
    'app.json',
    'package.json',
    'plugins',
    'modules',
    'assets/generated/brand',
  ]) {
    cpSync(source, path.join(projectDirectory, source), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runProjectCommand(projectDirectory, 'expo', ['prebuild', '--no-install']);
  return projectDirectory;
}

/** Merges the permissions of the npm packages' manifests and the app's own, as Gradle does. */
export async function listMergedPermissions(
  projectDirectory: string,
  buildType: 'debug' | 'release',
) {
  const manifestPaths = [
    ...[...listRuntimePackages().keys()].map((directory) => `${directory}/android/src/main`),
    'node_modules/react-native/ReactAndroid/src/main',
    `${projectDirectory}/android/app/src/main`,
    `${projectDirectory}/android/app/src/${buildType}`,
  ].map((directory) => path.join(directory, 'AndroidManifest.xml'));

  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths.filter(existsSync)) {
    const { manifest } = (await XML.readXMLAsync({
      path: manifestPath,
    })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
