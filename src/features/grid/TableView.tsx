import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { BottomInset } from '@/components/ui/BottomInset'
import { Screen } from '@/components/ui/Screen'
import { EditorToolbar } from './editor/EditorToolbar'
import { UnsavedTextNotice } from './editor/UnsavedTextNotice'
import { useEditorLifecycle } from './editor/useEditorLifecycle'
import { ColumnHeader } from './header/ColumnHeader'
import { FilterBar } from './header/FilterBar'
import { TableHeader } from './header/TableHeader'
import { useTableUndo } from './header/useTableUndo'
import { GridBody } from './list/GridBody'
import { TableSheets } from './sheets/TableSheets'
import { useGridState } from './state/useGrid'

/** In a shorter window, the keyboard leaves room for either the filter bar or the rows. */
const MIN_HEIGHT_FOR_FILTER_BAR = 700

export function TableView(): ReactNode {
  const isEditing = useGridState((state) => state.editor !== null)
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_FILTER_BAR
  const hasRows = useGridState((state) => state.view.totalCount > 0)
  const hasFilterBar = isEditing ? !isShortWindow : hasRows
  const undo = useTableUndo()
  useEditorLifecycle()

  return (
    <Screen>
      <TableHeader undo={undo} />
      {hasFilterBar && <FilterBar />}
      <UnsavedTextNotice />
      <ColumnHeader />
      <View className="flex-1 bg-card">
        <GridBody />
      </View>
      {isEditing && (
        <>
          <EditorToolbar />
          <BottomInset />
        </>
      )}
      <TableSheets undo={undo} />
    </Screen>
  )
}
