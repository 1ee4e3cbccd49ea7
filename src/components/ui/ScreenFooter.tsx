import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { BottomInset } from './BottomInset'
import { ReadableColumn } from './Screen'
import { useSnackbarOffset } from './useSnackbarOffset'

/** Holds a screen's main action above the keyboard and the system bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0)
  useSnackbarOffset(height)
  return (
    <View className="border-t border-border bg-card">
      <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        <ReadableColumn className="gap-2 px-4 py-3">{children}</ReadableColumn>
      </View>
      <BottomInset />
    </View>
  )
}
