import {act, render} from '@testing-library/react-native';
import React from 'react';
import {NativeModules} from 'react-native';
import {HOUR, MINUTE} from '../../src/Constants';

const dialog = {open: jest.fn(), dismiss: jest.fn()};
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: dialog,
});
const TimePicker = require('../../src/device/TimePicker').default;

const openPicker = () => {
  const props = {
    title: 'Start',
    minute: 22 * 60 + 30,
    uses24Hours: true,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  let resolve;
  dialog.open
    .mockReset()
    .mockReturnValue(new Promise(done => (resolve = done)));
  const {rerender} = render(<TimePicker {...props} />);
  return {props, rerender, answer: result => act(async () => resolve(result))};
};

// The modal library passes the picker an `onChange`, which that warns about.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test("opens Android's picker on the given minute, in UTC", () => {
  openPicker();

  expect(dialog.open).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Start',
      value: 22 * HOUR + 30 * MINUTE,
      timeZoneName: 'UTC',
      is24Hour: true,
    }),
  );
});

test.each([0, 7 * 60 + 5, 1439])('confirms minute %i', async minute => {
  const {props, answer} = openPicker();
  await answer({action: 'dateSetAction', timestamp: minute * MINUTE});

  expect(props.onConfirm.mock.calls).toEqual([[minute]]);
});

test.each([
  ['is dismissed', () => ({action: 'dismissedAction'})],
  ['cannot open', () => Promise.reject(new Error('No activity'))],
])('cancels when the dialog %s', async (_, outcome) => {
  const {props, answer} = openPicker();
  await answer(outcome());

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('a new render opens no second dialog, and its callback is the one used', async () => {
  const {props, rerender, answer} = openPicker();
  const onConfirm = jest.fn();
  rerender(<TimePicker {...props} onConfirm={onConfirm} />);
  await answer({action: 'dateSetAction', timestamp: HOUR});

  expect(dialog.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith(60);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
