import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, describe, expect, it } from 'vitest';

import { ROOT_DIRECTORY } from '../environment';

const runCommand = promisify(execFile);

const PREBUILD_INPUTS = /^(app\.(json|config\.[jt]s)|package\.json|assets)$/;
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const RELEASE_ENVIRONMENT = {
  PUBLIC_URL: 'https://cinque.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
};

const projectDirectories: string[] = [];
afterAll(() => Promise.all(projectDirectories.map((directory) => rm(directory, { recursive: true }))));

/** Runs `expo prebuild` on a copy of `workspace`, so that a developer's own native projects stay untouched. */
async function generateProjects(workspace: string, environment = {}) {
  const workspaceDirectory = join(ROOT_DIRECTORY, workspace);
  const prefix = join(workspaceDirectory, '.expo/prebuild-');
  await mkdir(dirname(prefix), { recursive: true });
  const directory = await mkdtemp(prefix);
  projectDirectories.push(directory);

  for (const name of await readdir(workspaceDirectory)) {
    if (PREBUILD_INPUTS.test(name)) {
      await cp(join(workspaceDirectory, name), join(directory, name), { recursive: true });
    }
  }
  await writeFile(join(directory, RELEASE_ENVIRONMENT.GOOGLE_SERVICES_JSON), '{}');
  await writeFile(join(directory, RELEASE_ENVIRONMENT.GOOGLE_SERVICES_PLIST), '<plist><dict/></plist>');
  await runCommand('expo', ['prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
  return { readFile: (path: string) => readFile(join(directory, path), 'utf8') };
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, value]) => value).sort();
}

async function listLinkedModules(workspace: string, platform: string) {
  const [{ modules }, { dependencies }] = await Promise.all(
    ['resolve', 'react-native-config'].map(async (command) => {
      const { stdout } = await runCommand(
        'expo-modules-autolinking',
        [command, '--platform', platform, '--json'],
        { cwd: join(ROOT_DIRECTORY, workspace) },
      );
      return JSON.parse(stdout);
    }),
  );
  return new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]);
}

const [release, development] = await Promise.all([
  generateProjects('mobile', RELEASE_ENVIRONMENT),
  generateProjects('dev/phone'),
]);

describe('the release configuration', () => {
  it('stops prebuild with the name of a missing variable', async () => {
    await expect(generateProjects('mobile', { ...RELEASE_ENVIRONMENT, PUBLIC_URL: '' })).rejects.toThrow(
      'PUBLIC_URL not set',
    );
  });
});

describe('the iOS release project', async () => {
  const infoPlist = await release.readFile('ios/Cinque/Info.plist');
  const entitlements = await release.readFile('ios/Cinque/Cinque.entitlements');
  const appDelegate = await release.readFile('ios/Cinque/AppDelegate.swift');

  it('describes only the permissions that the app requests', () => {
    // A build phase of expo-dev-client removes the local network key from a release build.
    expect(listMatches(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual(
      [...USAGE_DESCRIPTION_KEYS, 'NSLocalNetworkUsageDescription'].sort(),
    );
  });

  it("keeps no plugin's default permission text", () => {
    expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('translates each permission text into Italian', async () => {
    const strings = await release.readFile('ios/Cinque/Supporting/it.lproj/InfoPlist.strings');

    expect(listMatches(strings, /^"?(\w+)"? = "Cinque /gm)).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it('is entitled to push, Sign in with Apple and universal links only', () => {
    expect(listMatches(entitlements, /<key>(.+?)</g)).toEqual([
      'aps-environment',
      'com.apple.developer.applesignin',
      'com.apple.developer.associated-domains',
    ]);
  });

  it('claims the host of PUBLIC_URL', () => {
    expect(entitlements).toContain('<string>applinks:cinque.example</string>');
  });

  it.each(['cinque', 'com.googleusercontent.apps.123-abc'])('handles the URL scheme %s', (scheme) => {
    expect(infoPlist).toContain(`<string>${scheme}</string>`);
  });

  it.each(['FirebaseApp.configure()', 'GMSServices.provideAPIKey("ios-maps-key")'])(
    'calls %s at launch',
    (statement) => {
      expect(appDelegate).toContain(statement);
    },
  );

  it('links static frameworks', async () => {
    expect(JSON.parse(await release.readFile('ios/Podfile.properties.json'))).toMatchObject({
      'ios.useFrameworks': 'static',
    });
  });

  it('takes Firebase from CocoaPods', async () => {
    expect(await release.readFile('ios/Podfile')).toContain('$RNFirebaseDisableSPM = true');
  });
});

describe('the Android release project', async () => {
  const manifest = await release.readFile('android/app/src/main/AndroidManifest.xml');

  it('declares only the permissions that the app uses', () => {
    const permissions = listMatches(manifest, /"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g);

    expect(permissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('verifies the invite links of PUBLIC_URL', () => {
    const [intentFilter] = listMatches(manifest, /android:autoVerify="true"(.+?)<\/intent-filter>/gs);

    expect(intentFilter).toContain(
      '<data android:scheme="https" android:host="cinque.example" android:pathPrefix="/join/"/>',
    );
  });

  it('holds the Maps key', () => {
    expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="android-maps-key"');
  });

  it('has a notification icon', () => {
    expect(manifest).toContain('default_notification_icon" android:resource="@drawable/notification_icon"');
  });

  it("keeps the app's data out of cloud backups", () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('allows no cleartext traffic', () => {
    expect(manifest).not.toContain('usesCleartextTraffic');
  });

  it('applies the Crashlytics Gradle plugin', async () => {
    expect(await release.readFile('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
  });
});

describe('the development build', () => {
  it('has no entitlement, so a free Apple account can sign it', async () => {
    expect(await development.readFile('ios/CinqueDev/CinqueDev.entitlements')).not.toContain('<key>');
  });

  it('allows cleartext traffic to the LAN on iOS', async () => {
    expect(await development.readFile('ios/CinqueDev/Info.plist')).toMatch(
      /NSAllowsLocalNetworking<\/key>\s*<true\/>/,
    );
  });

  it('allows cleartext traffic on Android', async () => {
    expect(await development.readFile('android/app/src/debug/AndroidManifest.xml')).toContain(
      'android:usesCleartextTraffic="true"',
    );
  });

  it.each(['ios/CinqueDev/AppDelegate.swift', 'ios/Podfile', 'android/app/build.gradle'])(
    'needs no Google service in %s',
    async (path) => {
      expect(await development.readFile(path)).not.toMatch(/firebase|GoogleMaps|google-services/i);
    },
  );

  it.each(['ios', 'android'])('links every %s module that needs no credentials', async (platform) => {
    const { expo } = JSON.parse(await development.readFile('package.json'));
    const expectedModules = await listLinkedModules('mobile', platform);
    expo.autolinking.exclude.forEach((name) => expectedModules.delete(name));

    const linkedModules = await listLinkedModules('dev/phone', platform);

    expect(linkedModules).toContain('expo-image-picker');
    expect(linkedModules).toEqual(expectedModules);
  });
});
