import {errors} from '../../src/device/Errors';
import {BLOCK_CHAT, post, story} from '../support/Story';

const breakValues = phone => {
  phone.faults.before = call => call === 'keyValue.setMany' && phone.noSuch();
};

test('a fault in the code is reported with its stack, and not blamed on the disk', async () => {
  const reported = [];
  const phone = await story([], {onError: error => reported.push(error)});
  breakValues(phone);
  await expect(phone.play(BLOCK_CHAT)).rejects.toThrow(TypeError);
  await phone.play(post('a', 'Hi'));
  expect(reported[0].stack).toContain('Unexpected.test.js');
});

test('one that the app survives still fails a test', async () => {
  const phone = await story();
  breakValues(phone);
  await expect(phone.play(post('a', 'Hi'))).rejects.toThrow('noSuch');
});

test('a call that the phone turns down is no such fault', async () => {
  const phone = await story([BLOCK_CHAT, {phone: 'failCancels'}]);
  await expect(phone.play(post('a', 'Hi'))).resolves.toBeUndefined();
});

test('a phone logs where it happened, and nothing that it says', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  errors.report(new TypeError('Door code 4471\n    at noon:12:30'));
  const [[line]] = log.mock.calls;
  log.mockRestore();
  expect(line).toMatch(/^Unexpected TypeError\n.*Unexpected\.test\.js/);
  expect(line).not.toMatch(/4471|noon/);
});
