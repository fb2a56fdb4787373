import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

copyFileSync(join(ROOT, 'assets/icon.png'), join(ROOT, 'public/generated/icon.png'));
