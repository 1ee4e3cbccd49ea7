export const MAX_ROW_COUNT = 2000
export const MAX_NAME_LENGTH = 60
export const MAX_LABEL_LENGTH = 20
export const MAX_CELL_LENGTHS = { category: 60, item: 500 } as const
export const MAX_HISTORY_ENTRY_COUNT = 50
export const RETENTION_DAY_COUNT = 30
