/**
 * Search reads tables in creation order until a page is full. Suggestions read a range of items in
 * each table. With `tableId` first, adding a table's rows changes no index page of another table.
 */
export const CREATE_SEARCH_INDEXES = `
  CREATE INDEX tablesByCreationTime ON checklistTables (createdAt);
  CREATE INDEX liveRowsByFoldedItem ON checklistRows (tableId, foldedItem) WHERE deletedAt IS NULL;
`
