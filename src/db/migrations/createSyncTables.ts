export const CREATE_SYNC_TABLES = `
  CREATE TABLE syncFiles (
    fileId TEXT PRIMARY KEY NOT NULL,
    fileVersion TEXT,
    tableId TEXT,
    tableRevision INTEGER
  );

  CREATE TABLE corruptSyncFiles (
    id INTEGER PRIMARY KEY,
    tableId TEXT NOT NULL,
    text TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
`
