// Each scenario checks what it can by itself, and returns the rest, which must be the same on Hermes and on Node.
import { analysis } from './scenarios/analysis';
import { demuxing } from './scenarios/demuxing';
import { exported } from './scenarios/exports';
import { merging } from './scenarios/merging';
import { speech } from './scenarios/speech';
import { storage } from './scenarios/storage';
import { time } from './scenarios/time';
import { transfer } from './scenarios/transfer';

async function runAll() {
  const outcomes = {};
  for (const [area, scenarios] of Object.entries({
    time,
    merging,
    demuxing,
    storage,
    analysis,
    speech,
    transfer,
    exported,
  })) {
    for (const [name, scenario] of Object.entries(scenarios)) {
      try {
        outcomes[`${area}: ${name}`] = { result: await scenario() };
      } catch (error) {
        outcomes[`${area}: ${name}`] = { error: error.stack ?? String(error) };
      }
    }
  }
  console.log(JSON.stringify(outcomes));
}

void runAll();
