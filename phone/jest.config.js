const { join } = require('node:path');

/** Packages that ship ES modules alone, beyond those that the presets know. */
const ES_MODULES =
  'arktype|arkregex|@ark|@noble|@shopify|lucide-react-native|mediabunny|mingo|uqr|whisper\\.rn|react-freeze';

function project(platform) {
  // These are not for one project among several.
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, options] = preset.transform['\\.[jt]sx?$'];
  const assets = Object.keys(preset.transform).findLast((files) => files.includes('ttf'));
  // Like Metro, pass over those of tsconfig's paths that lead to types.
  const aliases = Object.entries(preset.moduleNameMapper).filter(([, target]) => !/\.d\.ts$/.test(target));
  return {
    ...preset,
    rootDir: join(__dirname, '..'),
    // A worker keeps one resolver for each id, so the platforms must not share one.
    id: `phone-${platform}`,
    globals: { wantedPlatform: platform },
    roots: ['<rootDir>/phone'],
    testMatch: ['**/*.test.ts'],
    testEnvironment: '<rootDir>/phone/runtime/environment.js',
    resolver: '<rootDir>/phone/runtime/resolver.js',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    moduleNameMapper: Object.fromEntries(aliases),
    transform: {
      '\\.(m?js|jsx|tsx?)$': ['<rootDir>/phone/runtime/transformer.js', options],
      [assets]: '<rootDir>/phone/runtime/assetTransformer.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((skip) => skip.replace('(?!(', `$&${ES_MODULES}|`)),
    setupFilesAfterEnv: ['<rootDir>/phone/runtime/setUp.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: '75%' };
