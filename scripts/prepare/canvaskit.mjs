import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

copyFileSync(join(ROOT, 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm'), join(ROOT, 'public/canvaskit.wasm'));
