/** Search reads tables in creation order until a page is full. Suggestions read a range of items. */
export const CREATE_SEARCH_INDEXES = `
  CREATE INDEX tablesByCreationTime ON checklistTables (createdAt);
  CREATE INDEX liveRowsByFoldedItem ON checklistRows (foldedItem) WHERE deletedAt IS NULL;
`
