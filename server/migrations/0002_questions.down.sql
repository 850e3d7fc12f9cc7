DROP TABLE questions;
DROP FUNCTION increment_question_revision;
DROP DOMAIN question_category, question_id;
