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

export const KILL = {phone: 'killApp'};
export const OPEN = {phone: 'openApp'};
export const TAP_TILE = {phone: 'tapTile'};

/** Returns `say(text, fields)`, which gives a chat's next post, carrying its last 25. */
export const chatWith = ({key = 'a', ...fields} = {}) => {
  const messages = [];
  return (text, message) => {
    messages.push({
      sender: 'Sam',
      text,
      sentAt: START + messages.length,
      ...message,
    });
    return post(key, text, {
      title: `Crew (${messages.length})`,
      conversationId: `c-${key}`,
      messages: messages.slice(-25),
      ...fields,
    });
  };
};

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
    /** The text of each saved chat message, oldest first. */
    messages: async filter =>
      (await entries(filter))
        .reverse()
        .flatMap(entry => entry.messages.map(message => message.text)),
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
