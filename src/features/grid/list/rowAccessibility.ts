import type { PressableProps } from 'react-native'
import { i18n } from '@/i18n'
import { stopEditing } from '../editor/editorActions'
import type { Grid } from '../state/grid'
import { removeRow, reorderRowByStep } from '../state/rowActions'

const SORTED_ROW_ACTIONS = [{ name: 'delete', label: i18n.t('common.delete') }]
const MOVABLE_ROW_ACTIONS = [
  ...SORTED_ROW_ACTIONS,
  { name: 'moveUp', label: i18n.t('grid.moveUp') },
  { name: 'moveDown', label: i18n.t('grid.moveDown') },
]

/** Returns the screen reader's equivalents of swiping and dragging a row. */
export function getRowActionProps(
  grid: Grid,
  rowId: string,
  isMovable: boolean,
): Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: isMovable ? MOVABLE_ROW_ACTIONS : SORTED_ROW_ACTIONS,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      stopEditing(grid)
      if (actionName === 'delete') removeRow(grid, rowId)
      if (actionName === 'moveUp') reorderRowByStep(grid, rowId, -1)
      if (actionName === 'moveDown') reorderRowByStep(grid, rowId, 1)
    },
  }
}
