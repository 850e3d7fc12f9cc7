import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushRequests} from './renderApp';

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
  await flushRequests();
}

/** Replaces the text of the field with this accessibility label. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushRequests();
}

/** Pulls the visible CollapsingHeaderScreen, and waits for the responses. */
export async function pullToRefresh(): Promise<void> {
  const {refreshControl} = screen.getByTestId('screen-scroll-view').props;
  act(() => refreshControl.props.onRefresh());
  await flushRequests();
}
