import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Illustration, type IllustrationName } from './Illustration'
import { Text } from './Text'

/** The bottom padding, which can overflow without hiding content. */
const OVERFLOW_TOLERANCE = 32

interface EmptyStateProps {
  illustration: IllustrationName
  title: string
  message: string
  /** The buttons for the next action. */
  children?: ReactNode
}

/** Fills the free space of its parent. If that is too small, it omits the illustration. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const [availableHeight, setAvailableHeight] = useState(Infinity)
  const [illustratedHeight, setIllustratedHeight] = useState(0)
  const hasIllustration = illustratedHeight <= availableHeight + OVERFLOW_TOLERANCE

  return (
    <ScrollView
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-6"
    >
      <View
        className="w-full items-center gap-4 pb-8 pt-2"
        onLayout={(event) => {
          if (hasIllustration) setIllustratedHeight(event.nativeEvent.layout.height)
        }}
      >
        {hasIllustration && <Illustration name={illustration} />}
        <View className="w-full max-w-[310px] gap-2">
          <Text role="heading" variant="sheetTitle" className="text-center">
            {title}
          </Text>
          <Text tone="muted" className="text-center">
            {message}
          </Text>
          {children && <View className="gap-3 pt-4">{children}</View>}
        </View>
      </View>
    </ScrollView>
  )
}
