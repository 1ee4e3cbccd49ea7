import { useEffect, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useTheme } from '@/design/ThemeProvider'
import { hideSnackbar, type SnackbarContent } from './snackbarStore'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

const TIMEOUT_MS = 8000
const ENTERING = FadeIn.duration(150)

export function Snackbar({ message, action }: SnackbarContent): ReactNode {
  const { colors } = useTheme()
  useAnnouncement(message)

  useEffect(() => {
    const timeoutId = setTimeout(hideSnackbar, TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return (
    <Animated.View entering={ENTERING} style={{ width: '100%', maxWidth: 488 }}>
      <View
        className="min-h-[52px] flex-row items-center rounded-[14px] bg-snackbar"
        style={{ boxShadow: `0 6px 18px ${colors.shadow}` }}
      >
        <Text
          role="status"
          numberOfLines={4}
          className="flex-1 px-4 py-3 text-[15px] leading-5 text-snackbar-foreground"
        >
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="justify-center self-stretch px-4 active:opacity-60"
            onPress={() => {
              hideSnackbar()
              action.onPress()
            }}
          >
            <Text className="font-semibold text-[15px] text-snackbar-action">{action.label}</Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  )
}
