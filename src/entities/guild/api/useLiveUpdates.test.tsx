import {screen} from '@testing-library/react-native';

import {closeLiveSockets, removeGuildMember} from '../../../../dev/api/guilds';
import {setRating} from '../../../../dev/samples/guildChanges';
import {createMathematicsGuild} from '../../../../dev/samples/guilds';
import {pressControl, setAppState, setOnline} from '../../../../dev/testing';
import {
  changeServer,
  createGuildEnvironment,
  flushLiveUpdates,
  listEntryLabels,
  renderGuild,
} from '../../../../dev/testing/guilds';

const LEADERBOARD_ROUTE = 'GET /guilds/{guildId}/leaderboard';
const HANA_LEADS = '1st. hana. 1,500';

function renderLeaderboard() {
  return renderGuild(
    createGuildEnvironment(createMathematicsGuild({hana: 1300, maya_k: 1400})),
  );
}

it('reorders the leaderboard when another guild member answers', async () => {
  const environment = await renderLeaderboard();

  await changeServer(() => setRating(environment, 'hana', 1500));

  expect(listEntryLabels()).toEqual(['2nd. maya_k. You. 1,400', HANA_LEADS]);
});

it('merges a burst of 100 events into two refetches', async () => {
  const environment = await renderLeaderboard();
  const {requests} = environment.api;
  requests.length = 0;

  await changeServer(() => {
    for (let rating = 1401; rating <= 1500; rating++) {
      setRating(environment, 'hana', rating);
    }
  });

  expect(requests.map(({route}) => route)).toEqual([
    LEADERBOARD_ROUTE,
    LEADERBOARD_ROUTE,
  ]);
});

it('sends no request for a change in a hidden category', async () => {
  const environment = await renderLeaderboard();
  environment.api.requests.length = 0;

  await changeServer(() => setRating(environment, 'hana', 1500, 'history'));

  expect(environment.api.requests).toEqual([]);
});

it('refetches a cached category that changed while it was hidden', async () => {
  const environment = await renderLeaderboard();
  await pressControl('History', 'tab');
  await changeServer(() => setRating(environment, 'hana', 1500));

  await pressControl('Mathematics', 'tab');

  expect(listEntryLabels()).toContain(HANA_LEADS);
});

it('catches up after a reconnect', async () => {
  const environment = await renderLeaderboard();

  await changeServer(() => {
    closeLiveSockets(environment.api.state, 1001);
    setRating(environment, 'hana', 1500);
  });

  expect(listEntryLabels()).toContain(HANA_LEADS);
});

it('subscribes again after its access token expires', async () => {
  const {state} = (await renderLeaderboard()).api;

  await changeServer(() => {
    state.accessTokens.clear();
    closeLiveSockets(state, 4401);
  });

  expect(state.guilds.subscriptions.size).toBe(1);
});

it('is connected only in the foreground', async () => {
  const {subscriptions} = (await renderLeaderboard()).api.state.guilds;

  await setAppState('background');
  expect(subscriptions.size).toBe(0);

  await setAppState('active');
  await flushLiveUpdates();
  expect(subscriptions.size).toBe(1);
});

it('is connected only while online', async () => {
  const environment = await renderLeaderboard();
  const {subscriptions} = environment.api.state.guilds;

  await setOnline(environment, false);
  expect(subscriptions.size).toBe(0);

  await setOnline(environment, true);
  expect(subscriptions.size).toBe(1);
});

it('is connected only while its screen is focused', async () => {
  const {subscriptions} = (await renderLeaderboard()).api.state.guilds;

  await pressControl('Feed', 'tab');
  expect(subscriptions.size).toBe(0);

  await pressControl('Guilds', 'tab');
  expect(subscriptions.size).toBe(1);
});

it('replaces the leaderboard when the user is removed', async () => {
  const {api, account, guild} = await renderLeaderboard();

  await changeServer(() =>
    removeGuildMember(api.state, guild, account.user.id),
  );

  expect(screen.getByText('You’re not in this guild')).toBeOnTheScreen();
  expect(listEntryLabels()).toEqual([]);
});

it('drops the guild from the list after the user is removed', async () => {
  const {api, account, guild} = await renderLeaderboard();
  await changeServer(() =>
    removeGuildMember(api.state, guild, account.user.id),
  );

  await pressControl('Back to your guilds');

  expect(screen.getByText('No guilds yet')).toBeOnTheScreen();
});
