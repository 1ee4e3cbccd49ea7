import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react'
import { ScrollView, View } from 'react-native'
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler'
import type { GridState } from '../state/gridState'
import { useGrid, useGridState } from '../state/useGrid'
import { DraggedRow } from './DraggedRow'
import { GridFooter } from './GridFooter'
import { GridRow } from './GridRow'
import { ListOverlays } from './ListOverlays'
import { useDragToReorder } from './useDragToReorder'
import { useEditorFrame } from './useEditorFrame'
import { useSwipeToDelete } from './useSwipeToDelete'

/** How many rows show above a search result. */
const CONTEXT_ROW_COUNT = 2

/** Four rows on each side of the viewport. A sort or a filter draws every mounted row again. */
export const DRAW_DISTANCE = 192

// By default FlashList follows its first visible row, which would scroll after a sort or a drag.
const FIXED_SCROLL_OFFSET = { disabled: true }

function renderRow({ item: rowId }: ListRenderItemInfo<string>): ReactElement {
  return <GridRow rowId={rowId} />
}

function getRowKey(rowId: string): string {
  return rowId
}

function getInitialScrollIndex({ view, markedRowId }: GridState): number | undefined {
  const index = view.visibleRowIds.findIndex((rowId) => rowId === markedRowId) - CONTEXT_ROW_COUNT
  return index > 0 ? index : undefined
}

function getOrderKey({ view }: GridState): string {
  return [view.table.sortColumn, view.table.sortDirection, view.filterCategory].join()
}

export function GridList(): ReactNode {
  const { store } = useGrid()
  const listRef = useRef<FlashListRef<string>>(null)
  const [initialScrollIndex] = useState(() => getInitialScrollIndex(store.getState()))
  const { rowIds, isEditing, isManualOrder, draggedRowId, pointerOffset } = useGridState(
    ({ view, editor, drag }) => ({
      rowIds: view.visibleRowIds,
      isEditing: editor !== null,
      isManualOrder: view.isManualOrder,
      draggedRowId: drag?.frame.rowId,
      pointerOffset: drag?.pointerOffset ?? 0,
    }),
  )
  const swipe = useSwipeToDelete(listRef, !isEditing)
  const drag = useDragToReorder(listRef, !isEditing && isManualOrder)
  const gesture = useCompetingGestures(drag.gesture, swipe.gesture)
  const updateEditorFrame = useEditorFrame(listRef)

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (!state.editor && getOrderKey(state) !== getOrderKey(previousState))
          listRef.current?.scrollToTop({ animated: false })
      }),
    [store],
  )

  const renderScrollView = useCallback(
    ({ children, ...props }: ComponentProps<typeof ScrollView>) => (
      <ScrollView {...props} scrollEventThrottle={1}>
        {children}
        <ListOverlays listRef={listRef} swipeTranslateX={swipe.translateX} />
      </ScrollView>
    ),
    [swipe.translateX],
  )

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) =>
          store.setState({ viewportHeight: nativeEvent.layout.height })
        }
      >
        <FlashList
          ref={listRef}
          testID="grid-list"
          data={rowIds}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          drawDistance={DRAW_DISTANCE}
          initialScrollIndex={initialScrollIndex}
          ListFooterComponent={GridFooter}
          renderScrollComponent={renderScrollView}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          keyboardShouldPersistTaps="handled"
          onCommitLayoutEffect={updateEditorFrame}
        />
        {draggedRowId && (
          <DraggedRow rowId={draggedRowId} pointerOffset={pointerOffset} pointerY={drag.pointerY} />
        )}
      </View>
    </GestureDetector>
  )
}
