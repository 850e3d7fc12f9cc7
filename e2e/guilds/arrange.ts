import {randomUUID} from 'node:crypto';

import type {Client} from 'pg';

import type {Guild} from '../../src/shared/api/schema.gen';
import {type Player, readData} from '../support';

export const GUILD_NAME = 'Tuesday Quiz Club';

export async function createGuild(
  owner: Player,
  ...others: Player[]
): Promise<Guild> {
  const guild = await readData(
    owner.api.POST('/guilds', {body: {name: GUILD_NAME}}),
  );
  for (const {api} of others) {
    await api.POST('/guilds/join', {body: {code: guild.code}});
  }
  return guild;
}

/** Answers one question of `category` through the API, and resolves the new rating. */
export async function answerQuestion(
  database: Client,
  {api}: Player,
  category: 'mathematics' | 'history',
  outcome: 'correct' | 'wrong',
): Promise<number> {
  const {cards} = await readData(
    api.GET('/feed', {params: {query: {count: 1, category}}}),
  );
  const {rows} = await database.query(
    'SELECT id, correct_index FROM questions WHERE id = $1',
    [cards[0]?.questionId],
  );
  const {id: questionId, correct_index: correctIndex} = rows[0];
  const chosenIndex =
    outcome === 'correct' ? correctIndex : (correctIndex + 1) % 4;
  const {ratingAfter} = await readData(
    api.POST('/attempts', {
      body: {questionId, chosenIndex, clientId: randomUUID()},
    }),
  );
  return ratingAfter;
}
