import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, ROOT_DIRECTORY, runTool } from '@/test/support/productionBuild';

const directory = createTemporaryDirectory();

const readOutput = (file) => readFileSync(path.join(directory, file), 'utf8');
const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readOutput('ios/Naqous/Info.plist');

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'constants/locales', 'plugins']) {
    cpSync(path.join(ROOT_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runTool('npx', ['expo', 'prebuild', '--no-install'], directory);
});

describe('on Android', () => {
  test('audio has a foreground service', () => {
    expect(readManifest()).toContain('android:foregroundServiceType="mediaPlayback"');
  });

  test('the layout can mirror', () => {
    expect(readManifest()).toContain('android:supportsRtl="true"');
  });

  test('video can enter picture in picture', () => {
    expect(readManifest()).toContain('android:supportsPictureInPicture="true"');
  });

  test('report drafts stay out of cloud backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test('the app requests only the permissions that it uses', () => {
    const requests = readManifest()
      .match(/<uses-permission[^>]+>/g)
      .filter((tag) => !tag.includes('tools:node="remove"'));

    expect(requests.map((tag) => /permission\.(\w+)/.exec(tag)[1]).sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      // Without it a show's reminder can arrive late on Android 12 and later.
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      // expo-image-picker needs it for the camera on Android 9 and earlier.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the audio player pauses when headphones disconnect', () => {
    expect(
      readOutput('node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioPlayer.kt'),
    ).toContain('setHandleAudioBecomingNoisy(true)');
  });
});

describe('on iOS', () => {
  test('audio is the only background mode', () => {
    expect(readInfoPlist()).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    );
  });

  test('the app has no push entitlement', () => {
    expect(readOutput('ios/Naqous/Naqous.entitlements')).not.toContain('aps-environment');
  });

  test('the app describes only the permissions that it uses', () => {
    // expo-dev-client adds the local network key and removes it from release builds.
    const keys = readInfoPlist().match(/NS(?!LocalNetwork)\w+UsageDescription/g);

    expect(keys.sort()).toEqual(USAGE_KEYS);
  });

  test.each([
    ['ar', 'ناقوس'],
    ['en', 'Naqous'],
  ])('every permission has a text in %s', (language, appName) => {
    const strings = readOutput(`ios/Naqous/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(
      USAGE_KEYS.filter((key) => new RegExp(`${key}"? = ".*${appName}`).test(strings)),
    ).toEqual(USAGE_KEYS);
  });
});
