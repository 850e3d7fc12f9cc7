import {act, screen} from '@testing-library/react-native';

import {advanceTime} from './renderApp';

/** Pulls the visible CollapsingHeaderScreen, and waits for the responses. */
export async function pullToRefresh(): Promise<void> {
  const {refreshControl} = screen.getByTestId('screen-scroll-view').props;
  act(() => refreshControl.props.onRefresh());
  await advanceTime(100);
}
