// The package's worker starts its threads by address, so its files are served as they are.
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

for (const name of ['index.js', 'worker.js', 'wasm/whisper-node.threads.js', 'wasm/whisper-node.threads.wasm']) {
  cpSync(join(ROOT, 'node_modules/@fugood/node-whisper-wasm', name), join(ROOT, 'public/generated/whisper', name));
}
