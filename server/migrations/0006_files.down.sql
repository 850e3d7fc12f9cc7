DROP TABLE object_deletions, data_exports;
