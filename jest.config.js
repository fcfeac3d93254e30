const TIME_ZONES = ['Europe/Zurich', 'America/Los_Angeles', 'Pacific/Auckland'];
const DEVICE_SERVICES = '<rootDir>/src/utils/services/device';
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@bacons',
  'lucide-react-native',
];

const roots = ['<rootDir>/src', '<rootDir>/test'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [DEVICE_SERVICES, '<rootDir>/test/nativeBuild'],
    },
    {
      displayName: 'app',
      roots,
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx', `${DEVICE_SERVICES}/**/*.test.ts`],
      resolver: 'react-native-worklets/jest/resolver',
      // The entry that Metro takes too. The CommonJS build does not survive the worklets plugin.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpAppTests.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    },
    ...TIME_ZONES.map((timeZone) => ({
      displayName: timeZone,
      roots,
      testMatch: ['**/utils/dates/*.test.ts', '**/calculateResidence.test.ts'],
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
      testEnvironmentOptions: { timeZone },
    })),
  ],
};
