export const WRITES = ['database.transact'];
export const CANCELS = [
  'listener.cancelNotification',
  'listener.snoozeNotification',
];
// Only screens ask this, while they render.
export const DRAWING = ['clock.uses24Hours'];
export const SETTINGS_WRITES = ['keyValue.setMany'];

/** Makes these device calls reject, or work again. */
export const fail = ({faults}, calls, isFailing = true) =>
  calls.forEach(call =>
    isFailing ? faults.failing.add(call) : faults.failing.delete(call),
  );

/** Kills the app the moment the next of these calls has taken effect. */
export const dieAfter = ({faults}, calls) => {
  faults.diesAfter = call => calls.includes(call);
};

/** What a call that was made to fail throws. */
export class StagedFailure extends Error {
  code = 'StagedFailure';
}

const PAGE = 4096;

/** Fills with zeros the first page of the database that holds this text. */
export const damagePage = (database, text) => {
  const asText = bytes => new TextDecoder('latin1').decode(bytes);
  const file = Uint8Array.from(database.exportFile());
  const at = asText(file).indexOf(asText(new TextEncoder().encode(text)));
  if (at === -1) {
    throw new Error(`no page holds "${text}"`);
  }
  database.importFile(file.fill(0, at - (at % PAGE), at - (at % PAGE) + PAGE));
};
