import {act, fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import App from '../../src/App';
import Button from '../../src/components/Button';
import {story} from './Story';

const TimePicker = ({onConfirm}) => (
  <Button label="Pick 06:30" onPress={() => onConfirm(390)} />
);

/** Lets queries, renders and animations finish, with the phone's clock still. */
export const settle = (time = 0) =>
  act(() => jest.advanceTimersByTimeAsync(time));

/** The whole app, open on a phone that has taken these steps. */
export const showApp = async steps => {
  const phone = await story(steps);
  jest.useFakeTimers();
  render(<App store={phone.getStore()} TimePicker={TimePicker} />);
  await settle();
  return phone;
};

afterEach(() => jest.useRealTimers());

export const press = async (role, name) => {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
};

export const type = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
};
