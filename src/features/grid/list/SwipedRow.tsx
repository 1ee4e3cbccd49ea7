import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { playLightHaptic } from '@/platform/haptics'
import type { RowFrame } from '../state/gridState'
import { RowCells } from './RowCells'
import { RowOverlay } from './RowOverlay'
import { DELETE_DISTANCE } from './useSwipeToDelete'

interface SwipedRowProps {
  frame: RowFrame
  translateX: SharedValue<number>
}

/** Covers the swiped row with a copy that slides to reveal Delete. */
export function SwipedRow({ frame, translateX }: SwipedRowProps): ReactNode {
  const { t } = useTranslation()
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }))

  useAnimatedReaction(
    () => translateX.get() <= -DELETE_DISTANCE,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) scheduleOnRN(playLightHaptic)
    },
  )

  return (
    <RowOverlay frame={frame}>
      <View
        aria-hidden
        className="flex-1 flex-row items-center justify-end gap-1.5 bg-destructive pr-4"
      >
        <Icon icon={Trash2} tone="onPrimary" size={18} />
        <Text variant="label" tone="onPrimary" className="font-semibold">
          {t('common.delete')}
        </Text>
        <Animated.View style={[StyleSheet.absoluteFill, style]}>
          <RowCells rowId={frame.rowId} />
        </Animated.View>
      </View>
    </RowOverlay>
  )
}
