DROP TRIGGER update_review_cards ON questions;
DROP TABLE question_reports, completed_dates, review_cards, attempts, daily_usage, feed_cards, category_ratings;
DROP FUNCTION update_review_cards_of_question, copy_question_to_review_card;
DROP SEQUENCE feed_chain_numbers;
