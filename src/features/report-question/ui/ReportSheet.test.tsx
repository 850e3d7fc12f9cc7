import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, pressControl, setOnline} from '../../../../dev/testing';
import {
  answerCard,
  createFeedEnvironment,
  renderFeed,
} from '../../../../dev/testing/feed';

async function fillReport() {
  const environment = createFeedEnvironment();
  await renderFeed(environment);
  await answerCard();
  await pressControl('Report this question');
  await pressControl('Outdated', 'radio');
  fireEvent.changeText(screen.getByLabelText(/Add a note/), 'Changed in 2026');
  return environment;
}

it('sends the reason and the note', async () => {
  const {account} = await fillReport();

  await pressControl('Send report');

  expect(account.play.reportsByQuestionId.get('question-1')).toEqual({
    reason: 'outdated',
    note: 'Changed in 2026',
  });
  expect(screen.getByText(/An editor will take a look/)).toBeOnTheScreen();
});

it('says when the question was already reported', async () => {
  const {account} = await fillReport();
  account.play.reportsByQuestionId.set('question-1', {reason: 'typo'});

  await pressControl('Send report');

  expect(screen.getByText(/already reported/)).toBeOnTheScreen();
});

it('keeps the note when the device is offline', async () => {
  await setOnline(await fillReport(), false);

  await pressControl('Send report');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Changed in 2026')).toBeOnTheScreen();
});

it('keeps the note when the sheet is dismissed', async () => {
  await fillReport();
  await pressControl('Dismiss');
  await advanceTime(2_000);

  await pressControl('Report this question');

  expect(screen.getByDisplayValue('Changed in 2026')).toBeOnTheScreen();
});
