#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import open from 'open';
import { localAddress } from './localAddress.mjs';
import { DEFAULT_PORT, USAGE, readOptions } from './options.mjs';
import { serveApp } from './server.mjs';

/** @param {import('./options.mjs').Options} options */
async function launch({ port, opensBrowser, transferHost }) {
  const folder = process.env.APP_DIST ?? join(import.meta.dirname, '../dist');
  if (!existsSync(join(folder, 'index.html'))) throw new Error(`There is no web build in ${folder}. Run "npm start".`);

  const { address } = await serveApp(folder, port, () => transferHost ?? localAddress()).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is busy. If Frame Review is already running, open http://localhost:${port}.\n` +
        'Otherwise close the program that uses the port, or pass --port N, which opens a separate library.',
    );
  });
  if (port !== DEFAULT_PORT) {
    console.log(`Port ${port} opens a separate library: projects made on another port do not appear in it.`);
  }
  console.log(`Frame Review is ready at ${address}`);
  if (opensBrowser) await open(address).catch(() => console.log('Open that address in Chrome or Chromium.'));
}

try {
  const options = readOptions(process.argv.slice(2));
  if (options.help) console.log(USAGE);
  else await launch(options);
} catch (error) {
  console.error(/** @type {Error} */ (error).message);
  process.exitCode = 1;
}
