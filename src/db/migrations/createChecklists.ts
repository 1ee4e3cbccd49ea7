export const CREATE_CHECKLISTS = `
  CREATE TABLE checklistTables (
    id TEXT PRIMARY KEY,
    createdAt INTEGER NOT NULL,
    name TEXT NOT NULL,
    nameTimestamp INTEGER NOT NULL,
    icon TEXT NOT NULL,
    iconTimestamp INTEGER NOT NULL,
    color TEXT NOT NULL,
    colorTimestamp INTEGER NOT NULL,
    categoryLabel TEXT NOT NULL,
    categoryLabelTimestamp INTEGER NOT NULL,
    itemLabel TEXT NOT NULL,
    itemLabelTimestamp INTEGER NOT NULL,
    sortColumn TEXT NOT NULL,
    sortColumnTimestamp INTEGER NOT NULL,
    sortDirection TEXT NOT NULL,
    sortDirectionTimestamp INTEGER NOT NULL,
    schedule TEXT NOT NULL,
    scheduleTimestamp INTEGER NOT NULL,
    deletedAt INTEGER,
    deletedAtTimestamp INTEGER NOT NULL,
    filterCategory TEXT,
    categoryColors TEXT NOT NULL,
    lastResetSlot TEXT NOT NULL,
    lastResetAt INTEGER,
    revision INTEGER NOT NULL DEFAULT 1
  );

  CREATE TABLE checklistRows (
    tableId TEXT NOT NULL,
    id TEXT NOT NULL,
    deletedAt INTEGER,
    deletedAtTimestamp INTEGER NOT NULL,
    foldedItem TEXT NOT NULL,
    foldedCategory TEXT NOT NULL,
    item TEXT NOT NULL,
    itemTimestamp INTEGER NOT NULL,
    category TEXT NOT NULL,
    categoryTimestamp INTEGER NOT NULL,
    position INTEGER NOT NULL,
    positionTimestamp INTEGER NOT NULL,
    checkedLocalTime TEXT,
    checkedLocalTimeTimestamp INTEGER NOT NULL,
    PRIMARY KEY (tableId, id)
  );
  CREATE INDEX liveRowsByPosition ON checklistRows (tableId, position, id)
    WHERE deletedAt IS NULL;
  CREATE INDEX liveRowsByCheckTime ON checklistRows (tableId, checkedLocalTime)
    WHERE deletedAt IS NULL;
  CREATE INDEX deletedRows ON checklistRows (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE TABLE historyEntries (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    tableId TEXT NOT NULL,
    rowCount INTEGER NOT NULL,
    rowText TEXT NOT NULL,
    localTime TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    restoredAt INTEGER,
    isAnnounced INTEGER NOT NULL DEFAULT 0,
    snapshot TEXT NOT NULL
  );

  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`
