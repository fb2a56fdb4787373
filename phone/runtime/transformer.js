// Compiles with Expo's Babel preset, as Metro does. Libraries that need none of its plugins go through esbuild, which
// is many times faster, and what does not depend on the platform is compiled once for both.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { transformSync } = require('esbuild');

const FLOW = /node_modules\/(@react-native\/|react-native(-blob-util|-tcp-socket)?\/)/;
const NEEDS_PLUGINS = /['"]worklet['"]|codegenNative|EXPO_OS|\bimport\(/;

const hashOf = (...parts) => createHash('md5').update(parts.join('\0')).digest('hex');
const toolchain = hashOf(readFileSync(__filename), require('expo/package.json').version);

/** A Babel plugin. On a phone, `import()` loads a module that is already in the bundle. */
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});

exports.createTransformer = (options) => {
  const babel = require('babel-jest').createTransformer({ ...options, plugins: [importAsRequire] });
  return {
    getCacheKey: (source, path) => hashOf(toolchain, path, source, /EXPO_OS/.test(source) && options.caller.platform),
    process(source, path, context) {
      if (!path.includes('node_modules') || FLOW.test(path) || NEEDS_PLUGINS.test(source))
        return babel.process(source, path, context);
      const loader = /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx';
      const tsconfigRaw = { compilerOptions: { useDefineForClassFields: false } };
      return { code: transformSync(source, { loader, format: 'cjs', jsx: 'automatic', tsconfigRaw }).code };
    },
  };
};
