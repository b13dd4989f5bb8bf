import fs from 'node:fs';
import {
  readProjectFile,
  readXmlFile,
  resolveProjectPath,
} from './readProjectFile';

const INFO_PLIST = 'ios/Renewkey/Info.plist';
const ENTITLEMENTS = 'ios/Renewkey/Renewkey.entitlements';
const PRIVACY_MANIFEST = 'ios/Renewkey/PrivacyInfo.xcprivacy';
const XCODE_PROJECT = 'ios/Renewkey.xcodeproj/project.pbxproj';
const FONT_FILES = fs.readdirSync(resolveProjectPath('src/assets/fonts'));

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

/** Supports boolean, string and string array values. */
function readPlistValue(file, key) {
  const [, source] = readXmlFile(file).split(`<key>${key}</key>`);
  const [, type, content = ''] = source.match(/<(\w+)(?:\/>|>(.*?)<\/\1>)/s);
  const strings = content.match(/(?<=<string>).*?(?=<\/string>)/g) ?? [];
  return { true: true, false: false, string: content, array: strings }[type];
}

describe('Info.plist', () => {
  it('explains the use of Face ID', () => {
    expect(readPlistValue(INFO_PLIST, 'NSFaceIDUsageDescription')).toMatch(
      /Face ID/,
    );
  });

  it('includes the records in device backups', () => {
    expect(readPlistValue(INFO_PLIST, 'RCTAsyncStorageExcludeFromBackup')).toBe(
      false,
    );
  });

  it('does not expose the app container to the Files app', () => {
    expect(readXmlFile(INFO_PLIST)).not.toContain('UIFileSharingEnabled');
  });

  it('registers the text fonts and the icon font', () => {
    expect(readPlistValue(INFO_PLIST, 'UIAppFonts').sort()).toEqual(
      [...FONT_FILES, 'MaterialDesignIcons.ttf'].sort(),
    );
  });
});

describe('entitlements', () => {
  it('enables CloudKit', () => {
    expect(
      readPlistValue(ENTITLEMENTS, 'com.apple.developer.icloud-services'),
    ).toEqual(['CloudKit']);
  });

  it('grants access to the app’s own container only', () => {
    expect(
      readPlistValue(
        ENTITLEMENTS,
        'com.apple.developer.icloud-container-identifiers',
      ),
    ).toEqual(['iCloud.com.renewkey.app']);
  });

  it('applies to both build configurations', () => {
    const settings = readProjectFile(XCODE_PROJECT).match(
      /CODE_SIGN_ENTITLEMENTS = Renewkey\/Renewkey\.entitlements;/g,
    );

    expect(settings).toHaveLength(2);
  });
});

describe('privacy manifest', () => {
  it('declares no tracking', () => {
    expect(readPlistValue(PRIVACY_MANIFEST, 'NSPrivacyTracking')).toBe(false);
  });

  it('declares no collected data', () => {
    expect(
      readPlistValue(PRIVACY_MANIFEST, 'NSPrivacyCollectedDataTypes'),
    ).toEqual([]);
  });
});

describe('resources', () => {
  it.each([...FONT_FILES, 'PrivacyInfo.xcprivacy'])('bundles %s', fileName => {
    expect(readProjectFile(XCODE_PROJECT)).toContain(
      `/* ${fileName} in Resources */,`,
    );
  });

  it('has an app icon without an alpha channel', () => {
    const icon = fs.readFileSync(
      resolveProjectPath(
        'ios/Renewkey/Images.xcassets/AppIcon.appiconset/AppIcon.png',
      ),
    );

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
