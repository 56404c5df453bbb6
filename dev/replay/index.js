import {readFileSync} from 'node:fs';
import {replay} from './Replay';

const replayFile = async file => {
  if (!file) {
    throw new Error('usage: npm run -s replay -- FILE');
  }
  const scenarios = JSON.parse(new TextDecoder().decode(readFileSync(file)));
  if (!scenarios?.every?.(scenario => Array.isArray(scenario?.steps))) {
    throw new Error(`${file} must hold a list of scenarios, each with "steps"`);
  }
  const results = [];
  for (const [index, scenario] of scenarios.entries()) {
    results.push(
      await replay(scenario).catch(error => {
        throw new Error(`scenario ${index}, ${error.message}`);
      }),
    );
  }
  console.log(JSON.stringify(results));
};

replayFile(process.argv[2]).catch(error => {
  console.error(`replay: ${error.message}`);
  process.exitCode = 1;
});
