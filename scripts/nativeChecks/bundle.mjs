import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

const FREE_PRO_NOTICE = 'has no store';
const PRODUCT_ID = 'frame_review_pro';
const WEB_PACKAGES = ['react-native-web', 'react-dom', 'canvaskit-wasm', 'pdfjs-dist', '@fugood/node-whisper-wasm'];
const WEB_SOURCE = /\.(web|worker|page)\.tsx?$|\/(worker|testing)\//;
/** In the Android bundle, but loaded on iOS alone. */
const IOS_ONLY = 'react-native-blob-util';

/** @param {string} folder */
const hasNativeCode = (folder) =>
  existsSync(join(folder, 'expo-module.config.json')) || readdirSync(folder).some((name) => name.endsWith('.podspec'));

/** A module that JavaScript asks for and the build leaves out ends the app at start-up. */
function unlinkedAmong(folders, platform, linked) {
  return [...folders].filter(([name, folder]) => {
    const hasCode = existsSync(join(folder, 'android')) && hasNativeCode(folder);
    return hasCode && !linked.has(name) && !(platform === 'android' && name === IOS_ONLY);
  });
}

/**
 * @param {string} output
 * @param {string} platform
 * @param {Map<string, string>} linked
 */
export function checkBundle(output, platform, linked) {
  const { bundle } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8')).fileMetadata[platform];
  const code = readFileSync(join(output, bundle));
  const holds = (text) => code.includes(text) || code.includes(text, 0, 'utf16le');
  // The first two show that the search can find what it looks for.
  assert.ok(readFileSync(join(ROOT, 'src/platform/store/store.web.ts'), 'utf8').includes(FREE_PRO_NOTICE));
  assert.ok(holds(PRODUCT_ID), `The ${platform} bundle lacks the store.`);
  assert.ok(!holds(FREE_PRO_NOTICE), `The ${platform} bundle gives Pro away.`);

  const map = JSON.parse(readFileSync(join(output, `${bundle}.map`), 'utf8'));
  const sources = map.sources.map((path) => path.replaceAll('\\', '/'));
  const own = sources.filter((path) => !path.includes('node_modules/'));
  assert.ok(own.some((path) => path.endsWith('store.native.ts')));
  assert.deepEqual(
    own.filter((path) => WEB_SOURCE.test(path)),
    [],
    `The ${platform} bundle holds web code.`,
  );

  const packages = sources.flatMap((path) => {
    const [, folder, name] = /(node_modules\/(?:.*node_modules\/)?((?:@[^/]+\/)?[^/]+))\//.exec(path) ?? [];
    return name ? [[name, join(ROOT, folder)]] : [];
  });
  const folders = new Map(packages);
  assert.deepEqual(
    WEB_PACKAGES.filter((name) => folders.has(name)),
    [],
    `The ${platform} bundle holds web packages.`,
  );
  assert.deepEqual(unlinkedAmong(folders, platform, linked), [], `The ${platform} build lacks native code.`);
}
