import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import {findStored} from '../../dev/replay/Look';
import {DAY, HOUR, MINUTE} from '../../src/Constants';
import {once} from '../../src/services/history/Sql';
import {deleteMatching} from '../../src/store/history/Erasing';
import {countMatching} from '../../src/store/history/Queries';
import {createDiskDatabase} from '../../test/DiskDatabase';
import {
  enlargeFormat1,
  FIXTURE_TIME,
  readFixtureValues,
} from '../support/Fixtures';
import {
  after,
  BLOCK_CHAT,
  chatWith,
  KILL,
  OPEN,
  post,
  START,
  story,
} from '../support/Story';

const opened = [];
const onDisk = steps => {
  opened.push(
    createDiskDatabase(mkdtempSync(path.join(tmpdir(), 'feltbell-'))),
  );
  return story(steps, {database: opened.at(-1)});
};
afterEach(() => opened.splice(0).forEach(database => database.close()));

const parcels = (times, fields) => ({
  ...post('k{n}', 'Parcel {n} is in the locker by the station', fields),
  times,
});
const limitPages = ({database}, count) =>
  database.query(`PRAGMA max_page_count = ${count}`);
const tokensIn = text =>
  [...new Set(text.toLowerCase().match(/secret\d+x/g))].sort();
const tokensOnDisk = phone =>
  tokensIn(Buffer.concat(phone.database.exportAll()).toString('latin1'));

describe('erasing', () => {
  const SECRET = post('secret2x', 'secret1x', {
    bigText: 'sécret secret3x '.repeat(1000),
    conversationTitle: 'secret4x',
  });

  test.each([
    ['a delete', [{delete: 'secret1x'}]],
    [
      'a kill before a delete’s checkpoint',
      [{phone: 'dieAfterNextWrite'}, {delete: 'secret1x'}],
    ],
    ['Clear all', [{clear: true}]],
    ['a kill in Clear all', [{phone: 'dieAfterNextWrite'}, {clear: true}]],
    ['a shorter retention', [after(8 * DAY), {settings: {retention: 'd7'}}]],
    ['expiry', [after(31 * DAY), OPEN, after(32 * DAY), OPEN]],
  ])(
    'after %s the text is in neither the file nor its log',
    async (name, steps) => {
      const phone = await onDisk([BLOCK_CHAT, SECRET]);
      expect(tokensOnDisk(phone)).toHaveLength(4);
      await phone.play(...steps);
      expect(tokensOnDisk(phone)).toEqual([]);
    },
  );

  test('no mix of posts, repeats, deletions and expiry leaves text behind, and the file stops growing', async () => {
    const anyDay = fc.record({
      posts: fc.array(fc.nat(600), {minLength: 200, maxLength: 200}),
      doomed: fc.nat(99),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.noBias(anyDay), {minLength: 16, maxLength: 16}),
        async days => {
          const phone = await onDisk([
            BLOCK_CHAT,
            {settings: {retention: 'd7'}},
          ]);
          const sizes = [];
          for (const [day, {posts, doomed}] of days.entries()) {
            await phone.play(after(day * 3 * DAY));
            posts.forEach(n =>
              phone.post(
                post(
                  `${n}`,
                  `secret${day * 1000 + n}x `.repeat(1 + ((n * 7) % 40)),
                ).post,
              ),
            );
            await phone.settle();
            await phone.run(deleteMatching({search: `${doomed}`}));
            const kept = phone.database.query(
              'SELECT words FROM entries JOIN texts USING (slot)',
            );
            expect(tokensOnDisk(phone)).toEqual(tokensIn(JSON.stringify(kept)));
            expect(kept.length).toBeLessThanOrEqual(800);
            sizes.push(phone.database.exportFile().length);
          }
          expect(sizes.at(-1)).toBeLessThan(sizes[8] * 1.15);
        },
      ),
      {numRuns: 4, endOnFailure: true},
    );
  });
});

describe('a full disk', () => {
  test('loses nothing', async () => {
    const phone = await onDisk([BLOCK_CHAT]);
    limitPages(phone, 1);
    await phone.play(
      ...Array.from({length: 200}, (_, i) =>
        post(`${i}`, 'Parcel '.repeat(40)),
      ),
      KILL,
      OPEN,
    );
    expect([phone.shade(), phone.status().isHistoryFailing]).toEqual([
      [],
      true,
    ]);
    limitPages(phone, 100000);
    await phone.play(after(20 * MINUTE));
    expect(await phone.entries()).toHaveLength(200);
  });

  test('a Clear all that fails part of the way deletes nothing', async () => {
    const phone = await onDisk([BLOCK_CHAT, parcels(1200)]);
    limitPages(phone, 1);
    phone.faults.before = (call, [statements]) =>
      call === 'database.transact' &&
      statements.push(
        once('INSERT INTO texts (shape) VALUES (zeroblob(9000000))'),
      );
    await expect(phone.play({clear: true})).rejects.toThrow(
      'nothing was changed',
    );
    expect(await phone.entries()).toHaveLength(1200);
  });
});

describe('damage', () => {
  test('to one page of text costs only its entries, and Home is told', async () => {
    const phone = await onDisk([BLOCK_CHAT, parcels(2000)]);
    const before = await phone.entries();
    await phone.play({damage: 'Parcel 900 is'});
    const readable = Buffer.from(phone.database.exportFile())
      .toString('latin1')
      .match(/Parcel \d+ is/g);
    const kept = await phone.entries();
    await phone.settle();
    expect(kept).toEqual(
      before.filter(({text}) => readable.includes(text.split(' in ')[0])),
    );
    expect(phone.saved().marks.incidents).toMatchObject([
      {type: 'historyDamaged', count: kept.length},
    ]);
    await phone.play({delete: kept[0].text});
    expect(findStored(phone, [kept[0].text])).toEqual([]);
  });

  test('to what entries share costs none its text', async () => {
    const phone = await onDisk([
      BLOCK_CHAT,
      parcels(100, {channelName: 'Orders'}),
      {damage: 'Orders'},
    ]);
    expect(await phone.entries()).toHaveLength(100);
  });

  test('to the end of a long text costs only that entry', async () => {
    const phone = await onDisk([
      BLOCK_CHAT,
      parcels(5),
      post('long', `${'word '.repeat(3000)}the end`),
      {damage: 'the end'},
    ]);
    expect(await phone.entries()).toHaveLength(5);
  });

  test('to any one page leaves a History that works', async () => {
    const file = (
      await onDisk([BLOCK_CHAT, parcels(300), chatWith()('Hi')])
    ).database.exportFile();
    for (let at = 0; at < file.length; at += 4096) {
      const phone = await story([BLOCK_CHAT, chatWith()('Afterwards')], {
        databaseFile: Uint8Array.from(file).fill(0, at, at + 4096),
        clockShift: START + HOUR,
      });
      expect((await phone.texts())[0]).toBe('Afterwards');
      expect(await phone.texts({search: 'afterwards'})).toHaveLength(1);
    }
  });
});

describe('the migration from format 1', () => {
  const restore = async phone => {
    phone.database.importFile(await enlargeFormat1(1200));
    Object.assign(phone.values, readFixtureValues(1));
    phone.state.clockShift = FIXTURE_TIME;
    phone.killApp();
  };

  test('survives a kill after any call', async () => {
    let calls;
    let life = 0;
    do {
      const phone = await onDisk([]);
      life += 1;
      calls = 0;
      const callsToLive = life;
      phone.faults.diesAfter = call =>
        call.startsWith('database.') && (calls += 1) === callsToLive;
      await restore(phone);
      await phone.settle();
      phone.faults.diesAfter = null;
      expect(await phone.run(countMatching({}))).toBe(1200);
      expect(phone.database.listSetAside()).toEqual([]);
      expect(phone.saved().marks.incidents).toEqual([]);
    } while (calls === life);
    expect(life).toBeGreaterThan(20);
  });

  test('survives a full disk, and so does what is hidden meanwhile', async () => {
    const phone = await onDisk([]);
    phone.watch(call => call === 'database.setAside' && limitPages(phone, 70));
    await restore(phone);
    await phone.play(
      post('new', 'Meanwhile', {packageName: 'app.player'}),
      KILL,
    );
    await expect(phone.entries()).rejects.toThrow('disk is full');
    limitPages(phone, 100000);
    phone.setTime(FIXTURE_TIME + HOUR);
    await phone.settle();
    expect(await phone.run(countMatching({}))).toBe(1201);
  });
});
