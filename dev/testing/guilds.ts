import type {InitialState} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';

import type {GuildRecord} from '../api/guilds';
import {addSampleGuild, quizClub} from '../samples/guilds';
import {createTestEnvironment, type TestEnvironment} from './environment';
import {advanceTime, flushRequests, renderApp} from './renderApp';
import {createGuildDetailState} from './guildNavigationStates';
import {createRootState} from './navigationStates';

/** Longer than the pause between live refetches, and than the first reconnect delay. */
const LIVE_UPDATE_TIME_MS = 1_100;

export interface GuildEnvironment extends TestEnvironment {
  guild: GuildRecord;
}

export function createGuildEnvironment(sample = quizClub): GuildEnvironment {
  const environment = createTestEnvironment();
  return {...environment, guild: addSampleGuild(environment, sample)};
}

export async function flushLiveUpdates(): Promise<void> {
  await flushRequests();
  await advanceTime(LIVE_UPDATE_TIME_MS);
  await flushRequests();
}

/** Renders the app, by default on the guild's Mathematics leaderboard. */
export async function renderGuild(
  environment = createGuildEnvironment(),
  navigationState: InitialState = createGuildDetailState('mathematics'),
): Promise<GuildEnvironment> {
  await renderApp(environment, navigationState);
  await flushLiveUpdates();
  return environment;
}

/** Renders one of the guild's screens above the tabs. */
export function renderGuildScreen(
  name: 'GuildCreated' | 'RenameGuild' | 'GuildRoster' | 'GuildCoverage',
  sample = quizClub,
): Promise<GuildEnvironment> {
  const environment = createGuildEnvironment(sample);
  return renderGuild(
    environment,
    createRootState({name, params: {guildId: environment.guild.id}}),
  );
}

/** Runs a change on the server, and waits until the app has followed it. */
export async function changeServer(applyChange: () => void): Promise<void> {
  await act(async () => applyChange());
  await flushLiveUpdates();
}

/** The labels of the rendered entries: the podium from left to right, then the rows. */
export function listEntryLabels(): string[] {
  return screen
    .queryAllByLabelText(/^\d+(st|nd|rd|th)\. /)
    .map(entry => entry.props['aria-label']);
}
