import {CORRECT_INDEX, test} from '../feed/fixtures';
import {createUniqueEmail, expect} from '../support';
import {answerQuestion, createGuild, GUILD_NAME} from './arrange';
import {GuildsTab, openGuildsTab} from './GuildsTab';

test('a creator and a player who joins are ranked by Mathematics rating', async ({
  phone,
  createPhone,
  createPlayer,
  database,
}) => {
  const creator = await createPlayer();
  const joiner = await createPlayer();
  const creatorRating = await answerQuestion(
    database,
    creator,
    'mathematics',
    'wrong',
  );
  const joinerRating = await answerQuestion(
    database,
    joiner,
    'mathematics',
    'correct',
  );

  const creatorTab = await openGuildsTab(phone, creator);
  await creatorTab.pressButton('Create a guild');
  await phone.page.getByLabel('Guild name').fill(GUILD_NAME);
  await creatorTab.pressButton('Create guild');
  const joinerTab = await openGuildsTab(await createPhone(), joiner);
  await joinerTab.pressButton('Join with a code');
  await joinerTab.submitCode(await creatorTab.readCode());
  await creatorTab.pressButton('Open guild');

  for (const tab of [creatorTab, joinerTab]) {
    await tab.selectCategory('Mathematics');
    await expect(tab.getEntry('1st', joiner)).toContainText(
      joinerRating.toLocaleString('en-US'),
    );
    await expect(tab.getEntry('2nd', creator)).toContainText(
      creatorRating.toLocaleString('en-US'),
    );
  }
});

test('a regenerated code replaces the old one', async ({
  phone,
  createPhone,
  createPlayer,
}) => {
  const owner = await createPlayer();
  const {code: oldCode} = await createGuild(owner, await createPlayer());
  const ownerTab = await openGuildsTab(phone, owner);
  await ownerTab.openGuild();
  await ownerTab.pressButton('Guild options');
  await ownerTab.pressButton('Regenerate code');
  await ownerTab.pressButton('Make a new code');
  await expect(phone.page.getByText(/^Here’s the new code/)).toBeVisible();

  const thirdTab = await openGuildsTab(
    await createPhone(),
    await createPlayer(),
  );
  await thirdTab.pressButton('Join with a code');
  await thirdTab.submitCode(oldCode);
  await expect(
    thirdTab.page.getByText('No guild with that code'),
  ).toBeVisible();

  await thirdTab.submitCode(await ownerTab.readCode());
  await expect(
    thirdTab.page.getByText('3 members · 0 rated here'),
  ).toBeVisible();
});

test('an open leaderboard follows an answer on another phone', async ({
  phone,
  player,
  feed,
  issueQuestion,
  createPhone,
  createPlayer,
  database,
}) => {
  const observer = await createPlayer();
  await createGuild(observer, player);
  await answerQuestion(database, observer, 'history', 'wrong');
  await issueQuestion();
  const observerTab = await openGuildsTab(await createPhone(), observer);
  await observerTab.openGuild();
  await expect(observerTab.getEntry('1st', observer)).toBeVisible();

  await phone.launch();
  await feed.dismissCoaching();
  await feed.answerCard(CORRECT_INDEX);

  await expect(observerTab.getEntry('1st', player)).toContainText('1,220');
  await expect(observerTab.getEntry('2nd', observer)).toBeVisible();
});

test('a removed player’s open guild closes', async ({
  phone,
  createPhone,
  createPlayer,
}) => {
  const owner = await createPlayer();
  const removedPlayer = await createPlayer();
  await createGuild(owner, removedPlayer);
  const removedTab = await openGuildsTab(await createPhone(), removedPlayer);
  await removedTab.openGuild();

  const ownerTab = await openGuildsTab(phone, owner);
  await ownerTab.openGuild();
  await ownerTab.pressButton('Guild options');
  await ownerTab.pressButton('Remove a member');
  await ownerTab.pressButton(`Remove ${removedPlayer.displayName}`);
  await ownerTab.pressButton('Remove');

  await expect(
    removedTab.page.getByText('You’re not in this guild'),
  ).toBeVisible();
});

test('the pinned row scrolls to the player among 200', async ({
  page,
  phone,
  createPlayer,
  database,
}) => {
  const owner = await createPlayer();
  const guild = await createGuild(owner);
  const ownRating = await answerQuestion(
    database,
    owner,
    'mathematics',
    'correct',
  );
  // Of the 199 other guild members, 136 have a higher rating.
  await database.query(
    `WITH others AS (INSERT INTO users (created_at) SELECT now() FROM generate_series(1, 199) RETURNING id),
       joins AS (INSERT INTO guild_members (guild_id, user_id, joined_at) SELECT $1, id, now() FROM others)
     INSERT INTO category_ratings (user_id, category, rating, answered, correct,
       first_attempt_rating, first_attempt_count, updated_at)
     SELECT id, 'mathematics', $2::integer + 137 - row_number() OVER (), 1, 1, 1200, 1, now() FROM others`,
    [guild.id, ownRating],
  );
  const tab = await openGuildsTab(phone, owner);
  await tab.openGuild();

  await tab.pressButton('Show your place, 137th');

  await expect(page.getByLabel('Show your place, 137th')).toBeHidden();
  await expect(tab.getEntry('137th', owner)).toBeInViewport();
});

test('an invitation link leads to its guild after the first sign-in', async ({
  page,
  phone,
  createPlayer,
  devServer,
}) => {
  const {code} = await createGuild(await createPlayer());
  const email = createUniqueEmail();
  const tab = new GuildsTab(page);

  await phone.launch(`witmark://join/${code}`);
  await tab.pressButton('Continue with e-mail');
  await page.getByLabel('E-mail address').fill(email);
  await tab.pressButton('Send code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.keyboard.type((await devServer.getLatestMail(email)).code);
  await page.getByLabel('Display name').fill(email.slice(0, 12));
  await tab.pressButton('Continue');

  await expect(page.getByLabel('Guild code')).toHaveValue(code);
  await tab.pressButton('Join guild');
  await expect(page.getByRole('heading', {name: GUILD_NAME})).toBeVisible();
});
