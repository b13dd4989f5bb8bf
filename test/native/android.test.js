import fs from 'node:fs';
import { dependencies } from '../../package.json';
import {
  readProjectFile,
  readXmlFile,
  resolveProjectPath,
} from './readProjectFile';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

// Notifee's core manifest is inside an AAR. WorkManager's permissions are a
// subset of these.
const NOTIFEE_VERSION = '9.1.8';
const NOTIFEE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function listLibraryManifests() {
  return [
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...fs
      .readdirSync(resolveProjectPath('modules'))
      .map(name => `modules/${name}`),
  ]
    .flatMap(directory => [
      `${directory}/android/src/main/AndroidManifest.xml`,
      `${directory}/android/src/main/AndroidManifestNew.xml`,
    ])
    .filter(file => fs.existsSync(resolveProjectPath(file)));
}

/** Applies `appManifests`, lowest priority first, over the libraries' manifests. */
function mergePermissions(appManifests) {
  const permissions = new Set(NOTIFEE_PERMISSIONS);
  for (const file of [...listLibraryManifests(), ...appManifests]) {
    for (const [element] of readXmlFile(file).matchAll(
      /<uses-permission.*?>/gs,
    )) {
      const [, name] = element.match(
        /android:name="(?:android\.permission\.)?(.*?)"/,
      );
      if (element.includes('tools:node="remove"')) {
        permissions.delete(name);
      } else {
        permissions.add(name);
      }
    }
  }
  return [...permissions].sort();
}

function listExtractionRules(sectionName) {
  const [section] = readXmlFile(
    'android/app/src/main/res/xml/data_extraction_rules.xml',
  ).match(new RegExp(`<${sectionName}>.*</${sectionName}>`, 's'));
  return [...section.matchAll(/<(\w+) domain="(.*?)" path="(.*?)"/g)].map(
    ([, ...fields]) => fields.join(' '),
  );
}

describe('permissions', () => {
  it('limits a release build to the lock and reminder permissions', () => {
    expect(mergePermissions([MAIN_MANIFEST, RELEASE_MANIFEST])).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('keeps INTERNET in a debug build', () => {
    expect(mergePermissions([MAIN_MANIFEST])).toContain('INTERNET');
  });

  it('uses the Notifee version that NOTIFEE_PERMISSIONS was read from', () => {
    expect(dependencies['@notifee/react-native']).toBe(NOTIFEE_VERSION);
  });

  it('selects the capture-protection flavor without photo access', () => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(
      /^\s*missingDimensionStrategy\("react-native-capture-protection", "base"\)/m,
    );
  });
});

describe('backup', () => {
  it('disables cloud backup', () => {
    expect(readXmlFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('applies the data extraction rules', () => {
    expect(readXmlFile(MAIN_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it('transfers only the AsyncStorage database to a new device', () => {
    expect(listExtractionRules('device-transfer')).toEqual([
      'include database RKStorage',
      'include database RKStorage-journal',
      'include database RKStorage-wal',
    ]);
  });
});

describe('build', () => {
  it('signs with no configuration other than the upload key', () => {
    const assignments = readProjectFile('android/app/build.gradle').match(
      /signingConfig\b.*/g,
    );

    expect(assignments).toEqual([
      'signingConfig = signingConfigs.findByName("upload")',
    ]);
  });

  it('requires an API level that has the passcode fallback', () => {
    const [, minSdkVersion] = readProjectFile('android/build.gradle').match(
      /minSdkVersion = (\d+)/,
    );

    expect(Number(minSdkVersion)).toBeGreaterThanOrEqual(30);
  });
});
