import Refusal from '../../src/rules/Refusal';
import {isDeviceFailure} from '../../src/services/Failures';
import {look} from './Look';
import {startPhone} from './ScenarioPhone';
import {STEPS} from './Steps';

export const takeStep = async (phone, step) => {
  const kind = Object.keys(STEPS).find(name => name in step);
  if (!kind) {
    throw new Error(`unknown step ${JSON.stringify(step)}`);
  }
  try {
    await STEPS[kind](phone, step[kind], step);
  } finally {
    await phone.settle();
  }
};

// A deletion that the database fails was accepted; it just did not work.
const isTurnedDown = error =>
  error instanceof Refusal && !error.cause?.message.startsWith('database');

/** Runs a scenario through the app's store, rules and SQL, with no screen. */
export const replay = async ({steps}) => {
  const phone = await startPhone();
  const result = {looks: [], refused: []};
  const calls = [];
  phone.watch(call => call !== 'restart' && calls.push(call));
  for (const [index, step] of steps.entries()) {
    try {
      if (step.look) {
        result.looks.push({
          calls: [...calls],
          ...(await look(phone, step.look)),
        });
        await phone.settle();
        calls.length = 0;
      } else {
        await takeStep(phone, step);
      }
    } catch (error) {
      if (isTurnedDown(error)) {
        result.refused.push(index);
      } else if (!isDeviceFailure(error.cause ?? error)) {
        throw new Error(`step ${index}: ${error.message}`, {cause: error});
      }
    }
  }
  phone.database.close();
  return result;
};
