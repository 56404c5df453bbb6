import Refusal from '../../src/rules/Refusal';
import {setAppRules, setPartMode} from '../../src/store/edits/AppEdits';
import {saveKeyword, saveSchedule} from '../../src/store/edits/RuleEdits';
import {
  pauseFiltering,
  startFocus,
  stopFocus,
} from '../../src/store/edits/Sessions';
import {changeSettings} from '../../src/store/edits/Settings';
import {importRules, previewImport} from '../../src/store/edits/Transfer';
import {clearHistory, deleteEntry} from '../../src/store/history/Erasing';
import {openApp} from '../../src/store/phone/Lifecycle';
import {awaitValues} from '../../src/store/saved/Loading';
import {selectSchedules} from '../../src/store/Selectors';
import {
  CANCELS,
  damagePage,
  dieAfter,
  fail,
  SETTINGS_WRITES,
  WRITES,
} from '../../test/Faults';
import {readHistory} from './Look';

const restartOn = (phone, values) => {
  Object.keys(phone.values).forEach(key => delete phone.values[key]);
  Object.assign(phone.values, values);
  phone.killApp();
};

const PHONE_WORDS = {
  killApp: phone => phone.killApp(),
  reboot: phone => phone.reboot(),
  openApp: phone => phone.run(openApp()),
  revokeAccess: phone => phone.revokeAccess(),
  grantAccess: phone => phone.grantAccess(),
  disconnect: phone => phone.disconnect(),
  reconnect: phone => phone.connect(),
  dropListener: phone => phone.dropListener(),
  tapTile: phone => phone.tapTile(),
  loseValues: phone => restartOn(phone, {}),
  fillDisk: phone => fail(phone, [...WRITES, ...SETTINGS_WRITES]),
  failWrites: phone => fail(phone, WRITES),
  failCancels: phone => fail(phone, CANCELS),
  heal: phone => phone.faults.failing.clear(),
  dieAfterNextWrite: phone => dieAfter(phone, WRITES),
  dieAfterNextCancel: phone => dieAfter(phone, CANCELS),
};

const findScheduleId = async (phone, name) => {
  await phone.run(awaitValues());
  return selectSchedules(phone.getStore().getState()).find(
    schedule => schedule.name === name?.trim(),
  )?.id;
};

const toScheduleIds = async (phone, names) => {
  const ids = await Promise.all(names.map(name => findScheduleId(phone, name)));
  if (ids.includes(undefined)) {
    throw new Refusal(
      `There is no schedule named ${names[ids.indexOf(undefined)]}.`,
    );
  }
  return ids;
};

/** What each kind of step does, given the phone, its value and the whole step. */
export const STEPS = {
  at: (phone, instant) => {
    if (Number.isNaN(Date.parse(instant))) {
      throw new Error(`"${instant}" is not an ISO instant`);
    }
    phone.setTime(Date.parse(instant));
  },
  zone: (phone, zone) => phone.setZone(zone),
  rule: async (phone, {packageName, schedules, ...fields}) => {
    if (schedules !== undefined) {
      fields.scheduleIds = schedules && (await toScheduleIds(phone, schedules));
    }
    await phone.run(setAppRules([packageName], fields));
  },
  part: (phone, {mode = null, ...part}) => phone.run(setPartMode(part, mode)),
  schedule: async (phone, fields) =>
    phone.run(
      saveSchedule({
        enabled: true,
        ...fields,
        id: await findScheduleId(phone, fields.name),
      }),
    ),
  keyword: (phone, fields) => phone.run(saveKeyword(fields)),
  settings: (phone, fields) => phone.run(changeSettings(fields)),
  focus: (phone, length) =>
    phone.run(
      length === 'stop'
        ? stopFocus()
        : startFocus(length === 'untilStopped' ? null : length),
    ),
  pause: (phone, minutes) => phone.run(pauseFiltering(minutes)),
  post: (phone, event, {times}) => {
    const json = JSON.stringify(event);
    for (let n = 1; n <= (times ?? 1); n += 1) {
      phone.post(times ? JSON.parse(json.replaceAll('{n}', n)) : event);
    }
  },
  postDuringNextCancel: (phone, event) => {
    phone.faults.duringCancel = event;
  },
  dismiss: (phone, key) => phone.dismiss(key),
  import: async (phone, json) => {
    phone.state.file = {
      text: typeof json === 'string' ? json : JSON.stringify(json),
    };
    await phone.run(awaitValues());
    await phone.run(importRules((await phone.run(previewImport())).rules));
  },
  restore: (phone, {values, database}) => {
    phone.database.importFile(
      Uint8Array.from(Buffer.from(database ?? '', 'base64')),
    );
    restartOn(phone, values);
  },
  damage: (phone, text) => {
    damagePage(phone.database, text);
    phone.killApp();
  },
  delete: async (phone, text) => {
    const entries = await readHistory(phone);
    const says = item => item.text === text;
    const entry =
      entries.find(says) ?? entries.find(each => each.messages.some(says));
    if (!entry) {
      throw new Refusal('No entry has that text.');
    }
    await phone.run(deleteEntry(entry));
  },
  clear: phone => phone.run(clearHistory()),
  uninstall: (phone, packageName) => phone.uninstall(packageName),
  phone: (phone, word) => {
    if (!Object.hasOwn(PHONE_WORDS, word)) {
      throw new Error(`the phone cannot "${word}"`);
    }
    return PHONE_WORDS[word](phone);
  },
};
