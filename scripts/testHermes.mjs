// Runs the scenarios in hermes/ on Hermes and on Node. Each must pass on both, with the same result.
import assert from 'node:assert/strict';
import { runOnHermes, runOnNode, whyHermesCannotRun } from '../hermes/engines.mjs';
import { prepareAssets } from './prepareAssets.mjs';

if (whyHermesCannotRun) {
  console.log(`Skipped: ${whyHermesCannotRun}`);
  process.exit(0);
}

await prepareAssets();
const [node, hermes] = await Promise.all([runOnNode('suite'), runOnHermes('suite')]);

for (const name of Object.keys(node)) {
  try {
    assert.ok(!node[name].error, `On Node: ${node[name].error}`);
    assert.ok(!hermes[name].error, `On Hermes: ${hermes[name].error}`);
    assert.deepEqual(hermes[name].result, node[name].result);
    console.log(`✓ ${name}`);
  } catch (error) {
    console.error(`✗ ${name}\n${error.message}\n`);
    process.exitCode = 1;
  }
}
