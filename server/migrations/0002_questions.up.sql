-- Domains, unlike table constraints, are not checked again when an attempt updates the rating.
CREATE DOMAIN question_id AS text COLLATE "C" CHECK (VALUE ~ '^[A-Za-z0-9][A-Za-z0-9_.-]*$' AND length(VALUE) <= 64);

CREATE DOMAIN question_category AS text COLLATE "C" CHECK (VALUE IN (
    'life_sciences', 'physical_sciences', 'medicine_and_health', 'mathematics', 'technology',
    'engineering', 'history', 'geography', 'law_and_government', 'business_and_economics',
    'psychology_and_social_sciences', 'philosophy_and_religion', 'language_and_linguistics',
    'literature', 'arts', 'film_and_tv', 'music', 'gaming', 'sports', 'food_and_drink',
    'lifestyle_and_culture', 'general_knowledge'
));

CREATE TABLE questions (
    id              question_id PRIMARY KEY,
    category        question_category NOT NULL,
    topic           text NOT NULL,
    stem            text NOT NULL,
    options         text[] NOT NULL CHECK (cardinality(options) = 4),
    correct_index   smallint NOT NULL CHECK (correct_index BETWEEN 0 AND 3),
    explanation     text NOT NULL,
    -- Starts at authored_rating; each first attempt calibrates it.
    rating          double precision NOT NULL,
    authored_rating integer NOT NULL,
    art_key         text NOT NULL,
    active          boolean NOT NULL DEFAULT true,
    revision        integer NOT NULL DEFAULT 1
);

CREATE INDEX questions_category_rating_idx ON questions (category, rating, id) WHERE active;

-- A trigger, so that the rule also holds for an editor who updates the table directly.
CREATE FUNCTION increment_question_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.revision := OLD.revision + 1;
    RETURN NEW;
END
$$;

CREATE TRIGGER increment_revision BEFORE UPDATE OF options ON questions
    FOR EACH ROW WHEN (NEW.options IS DISTINCT FROM OLD.options)
    EXECUTE FUNCTION increment_question_revision();
