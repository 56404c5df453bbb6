import {readdirSync} from 'node:fs';
import path from 'node:path';
import {replay} from '../../dev/replay/Replay';

const FOLDER = path.join(__dirname, '../scenarios');

const CHECKS = {
  shade: (seen, keys) => expect(seen.shade.toSorted()).toEqual(keys.toSorted()),
  rows: (seen, count) => expect(seen.history).toHaveLength(count),
  history: (seen, rows) => expect(seen.history).toMatchObject(rows),
  saved: (seen, texts) =>
    texts.forEach(text => expect(JSON.stringify(seen.history)).toContain(text)),
  leastRows: (seen, count) =>
    expect(seen.history.length).toBeGreaterThanOrEqual(count),
  messages: (seen, texts) =>
    expect(
      seen.history
        .flatMap(row => row.messages.map(({text}) => text))
        .toSorted(),
    ).toEqual(texts.toSorted()),
  inFile: (seen, texts) => expect(seen.inFile).toEqual(texts),
  recap: (seen, count) => expect(seen.recap).toBe(count),
  listed: (seen, apps) =>
    expect(seen.apps).toEqual(expect.arrayContaining(apps)),
  unlisted: (seen, apps) =>
    apps.forEach(app => expect(seen.apps).not.toContain(app)),
  schedules: (seen, names) => expect(seen.schedules).toEqual(names),
  focus: (seen, focus) => expect(seen.focus).toBe(focus),
};

describe.each(readdirSync(FOLDER))('%s', file => {
  test.each(require(path.join(FOLDER, file)))('$name', async ({steps}) => {
    const {looks, refused} = await replay({steps});
    expect(refused).toEqual(
      steps.flatMap((step, i) => (step.refused ? [i] : [])),
    );
    steps
      .filter(step => step.look)
      .forEach((step, i) =>
        Object.entries(step.expect).forEach(([name, wanted]) =>
          CHECKS[name](looks[i], wanted),
        ),
      );
  });
});

test('a step that is not understood is named', async () => {
  await expect(replay({steps: [{focus: 25}, {phone: 'melt'}]})).rejects.toThrow(
    'step 1: the phone cannot "melt"',
  );
});

test('a step that a staged fault stops does not end the replay', async () => {
  const steps = [
    {focus: 25},
    {post: {key: 'a', packageName: 'app.chat', text: 'Hi'}},
    {phone: 'failWrites'},
    {delete: 'Hi'},
    {look: {}},
  ];
  expect(await replay({steps})).toMatchObject({
    refused: [],
    looks: [{history: [{text: 'Hi'}]}],
  });
});
