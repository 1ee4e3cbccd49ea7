import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  FadeOut,
  interpolate,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { BottomInset } from './BottomInset'
import { DoubleTapGuard } from './DoubleTapGuard'
import { IconButton } from './IconButton'
import { SheetScrollView } from './SheetScrollView'
import { Text } from './Text'
import { useSheetDrag } from './useSheetDrag'

// Reanimated skips these animations when the system's Reduce Motion setting is on.
const ENTRANCE_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) }
const BACKDROP_EXITING = FadeOut.duration(250)
const PANEL_EXITING = SlideOutDown.duration(250)
const BACKDROP_FADE_DISTANCE = 480

export interface SheetOverlayProps {
  title: string
  onClose: () => void
  /** The buttons that stay visible while the content scrolls. */
  footer?: ReactNode
  children: ReactNode
}

export function SheetOverlay({ title, onClose, footer, children }: SheetOverlayProps): ReactNode {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const titleRef = useRef<ComponentRef<typeof Text>>(null)
  const closeSheet = (): void => onClose()
  const translateY = useSharedValue(useWindowDimensions().height)
  const dragOptions = { translateY, onDismiss: closeSheet }
  const gesture = useSheetDrag(dragOptions)
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }))
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(translateY.get(), [0, BACKDROP_FADE_DISTANCE], [1, 0], 'clamp'),
  }))

  useEffect(() => {
    function focusTitle(): void {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus')
    }
    translateY.set(withTiming(0, ENTRANCE_TIMING, () => scheduleOnRN(focusTitle)))
  }, [translateY])

  return (
    <>
      <Animated.View exiting={BACKDROP_EXITING} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View className="flex-1 bg-backdrop" />
        </Animated.View>
      </Animated.View>
      <Animated.View exiting={PANEL_EXITING} style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { justifyContent: 'flex-end', paddingTop: top + 12 },
            panelStyle,
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} className="absolute inset-0" />
          <View
            role="dialog"
            aria-label={title}
            // A flattened view has no native children, so their escape gesture would not reach it.
            collapsable={false}
            onAccessibilityEscape={closeSheet}
            className="w-full max-w-[520px] shrink self-center rounded-t-3xl bg-card"
          >
            <GestureDetector gesture={gesture}>
              <View collapsable={false} className="gap-2 py-2">
                <View className="h-1 w-10 self-center rounded-full bg-border" />
                <View className="flex-row items-center gap-2 pl-5 pr-2.5">
                  <Text
                    ref={titleRef}
                    role="heading"
                    variant="sheetTitle"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.5}
                    className="flex-1"
                  >
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    variant="filled"
                    tone="muted"
                    label={t('common.close')}
                    onPress={closeSheet}
                  />
                </View>
              </View>
            </GestureDetector>
            <SheetScrollView {...dragOptions}>{children}</SheetScrollView>
            {footer && <View className="gap-2 px-4 pb-3">{footer}</View>}
            <BottomInset />
          </View>
        </Animated.View>
      </Animated.View>
      <DoubleTapGuard />
    </>
  )
}
