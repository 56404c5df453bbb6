import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Modal} from 'react-native';
import {DAY} from '../../src/Constants';
import {fail} from '../../test/Faults';
import {press, settle, showApp, type} from '../support/Screens';
import {after, BLOCK_CHAT, post} from '../support/Story';

test('an app is blocked from its rule, and open History shows the arrival', async () => {
  const phone = await showApp();
  await press('tab', 'Apps');
  await press('button', /app\.chat/);
  await press('radio', /Always block/);
  await press('button', 'Back');
  await press('tab', 'History');
  expect(screen.getByText('Nothing hidden yet')).toBeVisible();
  await act(() => phone.play(post('a', 'Hello')));
  await settle();
  expect(screen.getByTestId('entry')).toHaveTextContent(
    /Chat.*12:00.*Blocked.*Hello/,
  );
});

test('a schedule is checked, then saved once however fast Save is tapped', async () => {
  const phone = await showApp();
  await press('tab', 'Schedules');
  await press('button', 'Add schedule');
  await press('button', /^Start time/);
  await press('button', 'Pick 06:30');
  expect(screen.queryByText('Ends next day')).toBeNull();
  await type('Name (optional)', 'x'.repeat(41));
  await press('button', 'Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 40 characters or fewer.',
  );
  await type('Name (optional)', 'Dawn');
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await press('button', 'Save');
  expect(phone.saved().schedules).toMatchObject([
    {name: 'Dawn', startMinute: 390, endMinute: 420},
  ]);
});

test('Android’s Back asks before dropping typed text, and closes the dialog', async () => {
  const subscribe = jest.spyOn(BackHandler, 'addEventListener');
  await showApp();
  await press('tab', 'Schedules');
  await press('button', 'Add schedule');
  await type('Name (optional)', 'Dawn');
  await act(async () => subscribe.mock.lastCall[1]());
  expect(screen.getByText('Discard changes?')).toBeVisible();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByDisplayValue('Dawn')).toBeVisible();
});

test('Android’s Back ends a selection of apps', async () => {
  const phone = await showApp();
  await press('tab', 'Apps');
  await press('button', 'Select');
  await press('button', 'Select all');
  expect(screen.getByText('6 selected')).toBeVisible();
  act(phone.pressBack);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('shorter retention deletes nothing until it is confirmed', async () => {
  const phone = await showApp([BLOCK_CHAT, post('a', 'Old'), after(8 * DAY)]);
  await press('tab', 'Settings');
  await press('radio', '7 days');
  expect(screen.getByText(/^1 entry older than that/)).toBeVisible();
  await press('button', 'Cancel');
  expect(await phone.texts()).toEqual(['Old']);
  await press('radio', '7 days');
  await press('button', 'Delete and change');
  expect(await phone.texts()).toEqual([]);
});

test('History says when it cannot be read, and tries again', async () => {
  const phone = await showApp([BLOCK_CHAT, post('a', 'Hello')]);
  fail(phone, ['database.query']);
  await press('tab', /History/);
  expect(screen.getByText('Could not load History')).toBeVisible();
  phone.faults.failing.clear();
  await press('button', 'Try again');
  expect(screen.getByText('Hello')).toBeVisible();
});

test('a screen reader can delete an entry', async () => {
  const phone = await showApp([BLOCK_CHAT, post('a', 'Hello')]);
  await press('tab', /History/);
  fireEvent(screen.getByTestId('entry'), 'accessibilityAction');
  await settle();
  expect(await phone.texts()).toEqual([]);
});

test('the chosen theme reaches what Android draws', async () => {
  const phone = await showApp();
  await press('tab', 'Settings');
  await press('radio', 'Dark');
  expect(phone.state.theme).toBe('dark');
});
