// npm runs this before it packs the project, installs it from git, or finishes installing its packages.
import './buildWeb.mjs';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from './run.mjs';

// For `npm install --global GIT-URL`, npm first runs an install in a temporary clone. That inherits --global, and so
// puts a link to the clone in the package's place, into which npm would unpack before deleting the clone. It also
// removes any dependencies that were there, which is why they are bundled.
const { npm_config_global_prefix: prefix = '', _PACOTE_NO_PREPARE_: isFirstRun } = process.env;
const place = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules/frame-review');
const inTemporaryClone = basename(ROOT).startsWith('git-clone');
if (inTemporaryClone && !isFirstRun && existsSync(place) && realpathSync(place) === realpathSync(ROOT)) {
  unlinkSync(place);
  mkdirSync(place);
}
