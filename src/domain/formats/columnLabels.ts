const CHECK_LABEL =
  /^(?:is[ _]?)?(?:checked|checkbox|done|completed?|tick(?:ed)?|packed|bought|erledigt|fait|hecho)\??$/i
const CATEGORY_LABEL =
  /^(?:category|categories|group|section|type|tags?|room|area|aisle|department|location|kategorie|catégorie|categor[ií]a|категория|カテゴリー?)$/i
const ITEM_LABEL =
  /^(?:(?:item|task|product)(?:s|[ _]?name)?|name|title|description|to[ -]?do|artikel|aufgabe|article|tâche|artículo|tarea|название|項目)$/i
const QUANTITY_LABEL = /^(?:qty\.?|quantity|amount|units?|price)$/i
const ID_LABEL = /^(?:#|id|no\.?|nr\.?|index|row)$/i
const GENERIC_LABEL =
  /^(?:name|title|description|to[ -]?do|group|section|type|tags?|room|area|location)$/i

export function isCheckLabel(cell: string): boolean {
  return CHECK_LABEL.test(cell)
}

export function isCategoryLabel(cell: string): boolean {
  return CATEGORY_LABEL.test(cell)
}

export function isItemLabel(cell: string): boolean {
  return ITEM_LABEL.test(cell)
}

export function isQuantityLabel(cell: string): boolean {
  return QUANTITY_LABEL.test(cell)
}

export function isIdLabel(cell: string): boolean {
  return ID_LABEL.test(cell)
}

/** Excludes labels such as "Name" and "Room", which also occur as data and above other columns. */
export function isSpecificLabel(cell: string): boolean {
  const isLabel = isCheckLabel(cell) || isCategoryLabel(cell) || isItemLabel(cell)
  return isLabel && !GENERIC_LABEL.test(cell)
}
