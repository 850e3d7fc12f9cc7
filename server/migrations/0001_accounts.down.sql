DROP TABLE sessions, email_codes, users;
