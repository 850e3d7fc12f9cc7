DROP TABLE member_number_counter, entitlements;
