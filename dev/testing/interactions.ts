import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {advanceTime} from './renderApp';

/** Long enough for the in-memory API to respond and React Query to notify. */
const RESPONSE_TIME_MS = 50;

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
  await advanceTime(RESPONSE_TIME_MS);
}

/** Replaces the text of the field with this accessibility label. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(RESPONSE_TIME_MS);
}
