// The tests expect US formats for amounts and times. The worker processes inherit this.
process.env.LC_ALL = 'en_US.UTF-8';

const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@exodus',
  'immer',
  'lodash-es',
  'react-redux',
  'uuid',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

function createLogicProject(timeZone, testMatch) {
  return {
    ...sharedConfig,
    displayName: timeZone,
    testMatch,
    testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
  };
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    testMatch: [
      '<rootDir>/src/{Api,Components,Screens}/**/*.test.js',
      '<rootDir>/test/flows/**/*.test.js',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/setUpPlatform.js'],
  };
}

const DATE_TESTS = [
  '<rootDir>/src/{Domain,Redux}/**/{dates,renewal,charges,reminder}*.test.js',
];

module.exports = {
  testTimeout: 60000,
  projects: [
    createLogicProject('UTC', [
      '<rootDir>/src/{Domain,Redux,Utils,theme}/**/*.test.js',
      '<rootDir>/test/{faults,native,storage}/**/*.test.js',
    ]),
    createLogicProject('America/Los_Angeles', DATE_TESTS),
    createLogicProject('Pacific/Auckland', DATE_TESTS),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
