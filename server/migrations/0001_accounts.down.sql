DROP TABLE apple_revocations, apple_identities, sessions, email_codes, users;
