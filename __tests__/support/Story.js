import {readHistory} from '../../dev/replay/Look';
import {takeStep} from '../../dev/replay/Replay';
import {START, startPhone} from '../../dev/replay/ScenarioPhone';

export {START};
export const NIGHT = {
  name: 'Night',
  startMinute: 1320,
  endMinute: 420,
  days: 127,
};

export const setMode = (mode, packageName = 'app.chat') => ({
  rule: {packageName, mode},
});
export const BLOCK_CHAT = setMode('block');
export const post = (key, text, fields) => ({
  post: {key, packageName: 'app.chat', text, ...fields},
});
export const after = time => ({at: new Date(START + time).toISOString()});

/** A phone that has taken these scenario steps, with ways to look at it. */
export const story = async (steps = [], options) => {
  const phone = await startPhone(options);
  const entries = filter => readHistory(phone, filter);
  const play = async (...more) => {
    for (const step of more) {
      await takeStep(phone, step);
    }
  };
  await play(...steps);
  return {
    ...phone,
    play,
    entries,
    texts: async filter => (await entries(filter)).map(entry => entry.text),
    shade: () => [...phone.state.shade.keys()],
    saved: () => phone.getStore().getState().saved,
    status: () => phone.getStore().getState().status,
    /** Starts a list of the names of the device calls from here on. */
    recordCalls: () => {
      const calls = [];
      phone.watch(call => calls.push(call));
      return calls;
    },
  };
};
