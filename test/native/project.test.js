import fs from 'node:fs';
import { version } from '../../package.json';
import { dependencies as localModules } from '../../react-native.config';
import { readProjectFile } from './readProjectFile';

describe('version', () => {
  it('matches package.json on Android', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      `versionName = "${version}"`,
    );
  });

  it('matches package.json in both iOS build configurations', () => {
    const versions = readProjectFile(
      'ios/Renewkey.xcodeproj/project.pbxproj',
    ).match(/(?<=MARKETING_VERSION = ).*(?=;)/g);

    expect(versions).toEqual([version, version]);
  });
});

describe('local modules', () => {
  it.each(Object.keys(localModules))(
    '%s has the files that iOS autolinking requires',
    name => {
      expect(fs.readdirSync(localModules[name].root)).toEqual(
        expect.arrayContaining([
          'package.json',
          expect.stringMatching(/\.podspec$/),
        ]),
      );
    },
  );
});
