export const ADD_PAST_RUNS_AND_HIDE_CHECKED = `
  ALTER TABLE checklistTables ADD COLUMN completionRecords TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE checklistTables ADD COLUMN hideChecked INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE checklistTables ADD COLUMN hideCheckedTimestamp INTEGER NOT NULL DEFAULT 0;
`
