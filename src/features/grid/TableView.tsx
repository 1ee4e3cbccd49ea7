import type { ReactNode } from 'react'
import { View } from 'react-native'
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

export function TableView(): ReactNode {
  const isEditing = useGridState((state) => state.editor !== null)
  const undo = useTableUndo()
  useEditorLifecycle()

  return (
    <Screen>
      <TableHeader undo={undo} />
      <FilterBar />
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
