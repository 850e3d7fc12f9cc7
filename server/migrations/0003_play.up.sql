-- A row exists from the user's first attempt in the category.
CREATE TABLE category_ratings (
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    category             text COLLATE "C" NOT NULL,
    rating               integer NOT NULL,
    answered             integer NOT NULL,
    correct              integer NOT NULL,
    first_attempt_rating integer NOT NULL,
    first_attempt_count  integer NOT NULL,
    updated_at           timestamptz NOT NULL,
    PRIMARY KEY (user_id, category)
) WITH (fillfactor = 90);

CREATE SEQUENCE feed_chain_numbers;

-- New cards that were issued to a user. The first attempt replaces the row with a review card.
CREATE TABLE feed_cards (
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- No foreign key: it would lock a question row per issued card, and every reader joins questions.
    question_id           text COLLATE "C" NOT NULL,
    -- The two newest cursor chains that issued the card.
    chain_number          bigint NOT NULL,
    previous_chain_number bigint NOT NULL DEFAULT 0,
    -- The time of the first issue.
    issued_at             timestamptz NOT NULL,
    opened_at             timestamptz,
    PRIMARY KEY (user_id, question_id)
);

CREATE INDEX feed_cards_opened_idx ON feed_cards (user_id, opened_at, question_id) WHERE opened_at IS NOT NULL;

CREATE TABLE daily_usage (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date      date NOT NULL,
    new_count       integer NOT NULL,
    -- Opens received on local_date that relied on an earlier date or on an expired membership.
    backdated_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, local_date)
);

CREATE TABLE attempts (
    id                         bigint GENERATED ALWAYS AS IDENTITY,
    user_id                    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id                  uuid NOT NULL,
    -- No foreign key: every attempt has a review card, whose key keeps the question.
    question_id                text COLLATE "C" NOT NULL,
    -- category, revision, correct_index and question_rating are the question's at the time of rating.
    category                   text COLLATE "C" NOT NULL,
    revision                   integer NOT NULL,
    correct_index              smallint NOT NULL,
    question_rating            double precision NOT NULL,
    -- The attempt's position among the user's attempts in the category, from 1 and without gaps.
    attempt_number             integer NOT NULL,
    chosen_index               smallint NOT NULL,
    correct                    boolean NOT NULL,
    is_review                  boolean NOT NULL,
    delta                      integer NOT NULL,
    rating_after               integer NOT NULL,
    first_attempt_rating_after integer NOT NULL,
    -- The intervals of Again, Hard, Good and Easy, for the response to a repeated client_id.
    interval_days              integer[] NOT NULL,
    answered_at                timestamptz NOT NULL,
    local_date                 date NOT NULL,
    rated_at                   timestamptz NOT NULL,
    PRIMARY KEY (user_id, category, attempt_number),
    UNIQUE (user_id, client_id)
);

CREATE INDEX attempts_first_idx ON attempts (user_id, category, local_date, attempt_number)
    INCLUDE (question_id, question_rating, correct) WHERE NOT is_review;

CREATE TABLE review_cards (
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    question_id          text COLLATE "C" NOT NULL REFERENCES questions,
    -- Triggers copy category and is_suspended from the question, so that one index lists due reviews.
    category             text COLLATE "C" NOT NULL,
    is_suspended         boolean NOT NULL,
    due                  timestamptz NOT NULL,
    stability            double precision NOT NULL,
    difficulty           double precision NOT NULL,
    reps                 integer NOT NULL,
    lapses               integer NOT NULL,
    state                text NOT NULL,
    last_review          timestamptz NOT NULL,
    -- The latest attempt and the state before it, from which a replaced grade is recomputed.
    attempt_client_id    uuid NOT NULL,
    previous_stability   double precision NOT NULL DEFAULT 0,
    previous_difficulty  double precision NOT NULL DEFAULT 0,
    previous_lapses      integer NOT NULL DEFAULT 0,
    previous_state       text NOT NULL DEFAULT 'new',
    previous_last_review timestamptz,
    PRIMARY KEY (user_id, question_id)
);

CREATE INDEX review_cards_due_idx ON review_cards (user_id, due, question_id) INCLUDE (category) WHERE NOT is_suspended;
CREATE INDEX review_cards_question_id_idx ON review_cards (question_id);

-- FOR SHARE orders this write against a concurrent edit of the question: either it waits and reads
-- the edited row, or the edit waits and its own trigger then finds this review card.
CREATE FUNCTION copy_question_to_review_card() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT category, NOT active INTO NEW.category, NEW.is_suspended
    FROM questions WHERE id = NEW.question_id FOR SHARE;
    RETURN NEW;
END
$$;

CREATE TRIGGER copy_question BEFORE INSERT OR UPDATE OF question_id, category, is_suspended ON review_cards
    FOR EACH ROW EXECUTE FUNCTION copy_question_to_review_card();

CREATE FUNCTION update_review_cards_of_question() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE review_cards SET category = NEW.category, is_suspended = NOT NEW.active WHERE question_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER update_review_cards AFTER UPDATE OF category, active ON questions
    FOR EACH ROW WHEN (NEW.category <> OLD.category OR NEW.active <> OLD.active)
    EXECUTE FUNCTION update_review_cards_of_question();

-- Local dates on which the user has at least one attempt.
CREATE TABLE completed_dates (
    user_id                uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date             date NOT NULL,
    -- The range of the attempts' UTC offsets, which shows a crossing of the date line.
    min_utc_offset_seconds integer NOT NULL,
    max_utc_offset_seconds integer NOT NULL,
    -- The length of the streak that ends on local_date.
    streak_days            integer NOT NULL,
    PRIMARY KEY (user_id, local_date)
);

CREATE INDEX completed_dates_streak_days_idx ON completed_dates (user_id, streak_days);

CREATE TABLE question_reports (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    question_id text COLLATE "C" NOT NULL REFERENCES questions,
    reason      text NOT NULL CHECK (reason IN ('wrong_answer', 'unclear', 'outdated', 'typo')),
    note        text NOT NULL DEFAULT '',
    created_at  timestamptz NOT NULL,
    -- Null while the report is open.
    resolved_at timestamptz,
    UNIQUE (user_id, question_id)
);

CREATE INDEX question_reports_open_idx ON question_reports (question_id) WHERE resolved_at IS NULL;
