-- Selects a page's new cards, records their issue and returns them in order.
--   $1 user id, $2 chain number, $3 current time
--   $4 categories in rotation order, $5 the user's first-attempt rating in each
--   $6 each card's pivot, $7 the lower and $8 the upper end of its range, relative to that rating
WITH RECURSIVE available AS NOT MATERIALIZED (
    -- OFFSET 0 keeps each check an index probe; as a join it can read the user's whole history.
    SELECT id, category, rating FROM questions
    WHERE active
        AND NOT EXISTS (SELECT FROM review_cards WHERE user_id = $1 AND question_id = id OFFSET 0)
        -- A card that two newer chains have issued no longer records whether this chain did.
        AND NOT EXISTS (
            SELECT FROM feed_cards
            WHERE user_id = $1 AND question_id = id
                AND (opened_at IS NOT NULL OR chain_number = $2 OR previous_chain_number >= $2) OFFSET 0)
),
-- Each step takes one question from the first category and moves that category to the end, or
-- drops a category that has no question left.
steps (categories, question_ids, picked_id) AS (
    SELECT $4::text[], '{}'::text[] COLLATE "C", NULL::text COLLATE "C"
    UNION ALL
    SELECT
        CASE WHEN picked.id IS NULL THEN categories[2:] ELSE categories[2:] || categories[1] END,
        CASE WHEN picked.id IS NULL THEN question_ids ELSE question_ids || picked.id END,
        picked.id
    FROM steps
    CROSS JOIN LATERAL (
        SELECT user_rating + ($6::float8[])[ordinal] AS pivot,
            user_rating + ($7::float8[])[ordinal] AS min_rating,
            user_rating + ($8::float8[])[ordinal] AS max_rating
        FROM (VALUES (($5::float8[])[array_position($4, categories[1])], cardinality(question_ids) + 1)) AS card (user_rating, ordinal)
        OFFSET 0
    ) AS target
    LEFT JOIN LATERAL (
        SELECT id::text, rating - max_rating AS excess FROM available
        WHERE category = categories[1] AND rating >= pivot AND id <> ALL (question_ids)
        ORDER BY rating LIMIT 1
    ) AS above ON true
    -- This probe runs only if the question above the pivot is not in range.
    LEFT JOIN LATERAL (
        SELECT id::text, min_rating - rating AS excess FROM available
        WHERE category = categories[1] AND rating < pivot AND id <> ALL (question_ids) AND (above.excess <= 0) IS NOT TRUE
        ORDER BY rating DESC LIMIT 1
    ) AS below ON true
    -- excess is a question's distance from the range, and not positive within it.
    CROSS JOIN LATERAL (
        SELECT CASE WHEN below.excess < above.excess THEN below.id ELSE coalesce(above.id, below.id) END AS id
    ) AS picked
    WHERE cardinality(categories) > 0 AND cardinality(question_ids) < cardinality($6)
),
issued AS (
    INSERT INTO feed_cards (user_id, question_id, chain_number, issued_at)
    SELECT $1, picked_id, $2, $3 FROM steps WHERE picked_id IS NOT NULL
    ON CONFLICT (user_id, question_id) DO UPDATE
    SET chain_number = greatest(feed_cards.chain_number, $2), previous_chain_number = least(feed_cards.chain_number, $2)
)
