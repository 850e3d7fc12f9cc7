import {screen} from '@testing-library/react-native';

import {pressControl, setOnline} from '../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  doubleTapCard,
  listRatedTopics,
  renderFeed,
  swipeUp,
} from '../../dev/testing/feed';

/** Queues one offline answer, then throws from the effect that opens the next card. */
async function crashWithPendingAnswer() {
  const environment = createFeedEnvironment();
  await renderFeed(environment);
  await setOnline(environment, false);
  await answerCard();
  await swipeUp();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest
    .spyOn(environment.services.haptics, 'play')
    .mockImplementationOnce(() => {
      throw new Error('haptics.play failed');
    });
  await doubleTapCard();
  return environment;
}

it('returns to the feed on Restart', async () => {
  await crashWithPendingAnswer();

  await pressControl(/Restart/);

  expect(screen.getByRole('tab', {name: 'Feed'})).toBeSelected();
});

it('keeps the answer queue across Restart', async () => {
  const environment = await crashWithPendingAnswer();
  await pressControl(/Restart/);

  await setOnline(environment, true);

  expect(listRatedTopics(environment)).toEqual(['Topic 1']);
});
