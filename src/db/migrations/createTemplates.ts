/** Holds the user's saved templates. Built-in templates are part of the code. */
export const CREATE_TEMPLATES = `
  CREATE TABLE templates (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    categoryLabel TEXT NOT NULL,
    itemLabel TEXT NOT NULL
  );

  CREATE TABLE templateRows (
    templateId TEXT NOT NULL,
    position INTEGER NOT NULL,
    category TEXT NOT NULL,
    item TEXT NOT NULL,
    foldedItem TEXT NOT NULL,
    PRIMARY KEY (templateId, position)
  );

  CREATE INDEX templateRowsByFoldedItem ON templateRows (foldedItem);
`
