/** Packages that ship ES modules alone, which jest has to compile. */
const ES_MODULES = [
  'arktype',
  'arkregex',
  '@ark',
  '@noble',
  '@mediabunny',
  'uqr',
  'react-native-tcp-socket',
  'expo[^/]*',
];

const compiledFor = (platform) => [
  'babel-jest',
  { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'metro', platform } },
];

module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/launcher'],
  testMatch: ['**/*.test.ts?(x)'],
  // An adapter imported without its suffix is the web one; a test of a native adapter names the file.
  moduleFileExtensions: ['web.ts', 'web.tsx', 'ts', 'tsx', 'js', 'mjs', 'cjs', 'json', 'node'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    // For the web, Babel would point this library's imports at react-native-web.
    'react-native-tcp-socket/': compiledFor('android'),
    '\\.(m?js|tsx?)$': compiledFor('web'),
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
  testTimeout: 30_000,
};
