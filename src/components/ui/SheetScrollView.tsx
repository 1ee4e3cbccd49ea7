import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSheetDrag, type SheetDragOptions } from './useSheetDrag'

interface SheetScrollViewProps extends SheetDragOptions {
  children: ReactNode
}

/** A drag scrolls content that overflows, and moves the sheet when the content fits. */
export function SheetScrollView({ children, ...dragOptions }: SheetScrollViewProps): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const gesture = useSheetDrag(dragOptions, contentHeight - viewportHeight < 1)
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      className="grow-0"
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="gap-3 px-4 pb-3">
          {children}
        </View>
      </GestureDetector>
    </ScrollView>
  )
}
