import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Path, Svg } from 'react-native-svg'
import { useTheme } from '@/design/ThemeProvider'

// One path draws all six dots. lucide's grip icon would add six native views to every row.
const DOTS_PATH = 'M7 4h.01M7 9h.01M7 14h.01M12 4h.01M12 9h.01M12 14h.01'

export const DragHandle = memo(function DragHandle(): ReactNode {
  const { colors } = useTheme()
  return (
    <View testID="drag-handle" className="absolute inset-y-0 right-0 w-10 items-center pt-[15px]">
      <Svg aria-hidden width={18} height={18}>
        <Path d={DOTS_PATH} stroke={colors.control} strokeWidth={2.75} strokeLinecap="round" />
      </Svg>
    </View>
  )
})
