// Prints the times of loops.ts on Hermes, beside Node's.
import { runOnHermes, runOnNode } from './engines.mjs';

const [hermes, node] = [await runOnHermes('loops'), await runOnNode('loops')];
const line = (name, ...cells) => `  ${name.padEnd(36)}${cells.map((cell) => cell.padStart(14)).join('')}`;
console.log(line('', 'Hermes', '÷ Node', 'longest hold'));
for (const [name, { total, longest }] of Object.entries(hermes))
  console.log(line(name, `${total} ms`, `${(total / Math.max(1, node[name].total)).toFixed(1)}×`, `${longest} ms`));
