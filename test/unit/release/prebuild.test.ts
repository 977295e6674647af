import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { listMergedPermissions, prebuildProject, runProjectCommand } from '@/test/support/prebuild';

const PREBUILD_TIMEOUT_MS = 300_000;
const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let projectDirectory: string;

beforeAll(() => {
  projectDirectory = prebuildProject();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

describe('Android project', () => {
  it('has only the permissions of the reminder and haptics in a release build', async () => {
    expect(await listMergedPermissions(projectDirectory, 'release')).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps INTERNET in a debug build', async () => {
    expect(await listMergedPermissions(projectDirectory, 'debug')).toContain(
      'android.permission.INTERNET',
    );
  });

  it.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:name="expo.modules.updates.ENABLED" android:value="false"',
    'default_notification_icon" android:resource="@drawable/notification_icon"',
  ])('declares %s', (declaration) => {
    expect(readProjectFile(MAIN_MANIFEST_PATH)).toContain(declaration);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', (sectionName) => {
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const section = new RegExp(`<${sectionName}>.*</${sectionName}>`, 's').exec(rules)?.[0];

    // expo-sqlite stores its databases under filesDir, which is the "file" domain.
    expect(section).toContain('<exclude domain="file" path="." />');
  });
});

describe('iOS project', () => {
  it('has no entitlement', () => {
    expect(readProjectFile('ios/Snakelet/Snakelet.entitlements')).not.toContain('<key>');
  });

  it('declares the scene manifest that an Xcode 27 build needs to launch', () => {
    expect(readProjectFile('ios/Snakelet/Info.plist')).toMatch(
      /<key>UIApplicationSceneManifest<\/key>.*<string>EXExpoAppSceneDelegate<\/string>/s,
    );
  });

  it('declares no protected resource or background mode', () => {
    expect(readProjectFile('ios/Snakelet/Info.plist')).not.toMatch(
      /UsageDescription|UIBackgroundModes/,
    );
  });

  it('links the subscriber that excludes the database from backups', () => {
    const linkedModules = runProjectCommand(projectDirectory, 'expo-modules-autolinking', [
      'resolve',
      '--platform',
      'apple',
      '--json',
    ]);

    expect(JSON.parse(linkedModules).modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionSubscriber'] }),
    );
  });
});
