import {randomUUID} from 'node:crypto';

import {type Player, readData, test as baseTest} from '../support';
import {Feed} from './Feed';

/** The answer key of every question that `issueQuestion` adds. */
export const CORRECT_INDEX = 1;

interface QuestionFields {
  rating?: number;
  stem?: string;
}

interface FeedFixtures {
  feed: Feed;
  /** Adds a History question that comes first in the player's feed, and resolves its id. */
  issueQuestion: (fields?: QuestionFields) => Promise<string>;
}

export const test = baseTest.extend<FeedFixtures>({
  // Depends on `player`, so that a new account is signed in.
  feed: ({page, player: _player}, provide) => provide(new Feed(page)),

  issueQuestion: async ({database, player}, provide) => {
    const questionIds: string[] = [];
    await provide(async ({rating = 1200, stem = 'Which is right?'} = {}) => {
      const id = randomUUID();
      await database.query(
        `INSERT INTO questions (id, stem, correct_index, rating, authored_rating,
           category, topic, art_key, options, explanation)
         VALUES ($1, $2, $3, $4::integer, $4::integer,
           'history', 'Ancient Rome', 'ancient-world', '{Wrong,Right,Third,Fourth}', 'It says so.')`,
        [id, stem, CORRECT_INDEX, rating],
      );
      // The feed puts an opened card before every new one.
      await database.query(
        `INSERT INTO feed_cards (user_id, question_id, chain_number, issued_at, opened_at)
         VALUES ($1, $2, 0, now() - interval '1 minute', now() - interval '1 minute')`,
        [player.id, id],
      );
      questionIds.push(id);
      return id;
    });
    await database.query(
      'UPDATE questions SET active = false WHERE id = ANY ($1)',
      [questionIds],
    );
  },
});

/** Answers `count` cards through the API, as on another device. */
export async function answerByApi({api}: Player, count: number): Promise<void> {
  const {cards} = await readData(api.GET('/feed', {params: {query: {count}}}));
  for (const {questionId} of cards) {
    await api.POST('/attempts', {
      body: {questionId, chosenIndex: 0, clientId: randomUUID()},
    });
  }
}
