// What a user does on a phone. Each step waits until its control shows.
import { act, fireEvent, screen } from '@testing-library/react-native';

export async function tap(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function toggle(name, value) {
  const control = await screen.findByLabelText(name);
  await act(async () => fireEvent(control, 'valueChange', value));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(new RegExp(`^${label}( \\(|$)`)), text);

export const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
