import Refusal from '../../src/rules/Refusal';
import {StagedFailure} from '../../test/Faults';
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

/** Runs a scenario through the app's store, rules and SQL, with no screen. */
export const replay = async ({steps}) => {
  const phone = await startPhone();
  const result = {looks: [], refused: []};
  for (const [index, step] of steps.entries()) {
    try {
      if (step.look) {
        result.looks.push(await look(phone, step.look));
      } else {
        await takeStep(phone, step);
      }
    } catch (error) {
      if (error instanceof Refusal) {
        result.refused.push(index);
      } else if (!(error instanceof StagedFailure)) {
        throw new Error(`step ${index}: ${error.message}`, {cause: error});
      }
    }
  }
  phone.database.close();
  return result;
};
