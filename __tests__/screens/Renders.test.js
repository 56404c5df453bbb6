import {act, screen} from '@testing-library/react-native';
import Label from '../../src/components/Label';
import Surface from '../../src/components/Surface';
import AppRow from '../../src/screens/apps/AppRow';
import FocusDial from '../../src/screens/focus/FocusDial';
import FocusHeadline from '../../src/screens/home/FocusHeadline';
import {press, settle, showApp, type} from '../support/Screens';
import {BLOCK_CHAT, post} from '../support/Story';

// Every screen is made of Labels and Surfaces, so they show any wider render.
const WATCHED = {AppRow, FocusDial, FocusHeadline, Label, Surface};
const spies = Object.entries(WATCHED).map(([name, memoised]) => [
  name,
  jest.spyOn(memoised, 'type'),
]);

const rendersDuring = async work => {
  spies.forEach(([, spy]) => spy.mockClear());
  await work();
  return Object.fromEntries(
    spies
      .map(([name, spy]) => [name, spy.mock.calls.length])
      .filter(([, count]) => count > 0),
  );
};

test('a countdown tick renders only the countdown, and none runs off screen', async () => {
  const phone = await showApp([{focus: 25}]);
  const tick = () => {
    phone.state.clockShift += 1000;
    return settle(1000);
  };
  expect(await rendersDuring(tick)).toEqual({FocusHeadline: 1});
  expect(screen.getByText('Focus active – 24:59 left')).toBeVisible();

  await press('button', 'Show countdown');
  expect(await rendersDuring(tick)).toEqual({FocusDial: 1, Label: 1});
  expect(screen.getByRole('timer')).toHaveTextContent('24:58');

  act(() => phone.setInFront(false));
  expect(await rendersDuring(tick)).toEqual({});

  await act(async () => phone.setInFront(true));
  expect(screen.getByRole('timer')).toHaveTextContent('24:57');
  await press('button', 'Back');
  await press('tab', 'Settings');
  await settle(500);
  expect(await rendersDuring(tick)).toEqual({});
});

test('changing one app renders one row, and writes once', async () => {
  const phone = await showApp([BLOCK_CHAT]);
  await press('tab', 'Apps');
  const calls = phone.recordCalls();
  expect(
    await rendersDuring(() => press('switch', 'Priority for Bank')),
  ).toMatchObject({AppRow: 1});
  expect(calls).toEqual(['keyValue.setMany']);
});

test('a late search result never replaces a newer one', async () => {
  const phone = await showApp([
    BLOCK_CHAT,
    post('a', 'Apples'),
    post('b', 'Pears'),
  ]);
  await press('tab', /History/);
  let release;
  phone.faults.before = (call, [, values]) =>
    call === 'database.query' &&
    values.includes('%APPLES%') &&
    new Promise(resolve => (release = resolve));
  await type('Search History', 'apples');
  await type('Search History', 'pears');
  release();
  await settle();
  expect(screen.getByTestId('entry')).toHaveTextContent(/Pears/);
});
