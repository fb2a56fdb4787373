// As in a bundle, an asset is a number in React Native's registry. jest-expo would give every asset the number 1.
const { parse } = require('node:path');

module.exports = {
  process(_, path) {
    const { dir, name, ext } = parse(path);
    const asset = { name, type: ext.slice(1), hash: path, scales: [1], httpServerLocation: `/assets${dir}` };
    return { code: `module.exports = globalThis.registerAsset(${JSON.stringify(asset)}, ${JSON.stringify(path)});` };
  },
};
