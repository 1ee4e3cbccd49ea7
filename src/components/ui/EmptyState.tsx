import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Illustration, type IllustrationName } from './Illustration'
import { Text } from './Text'

interface EmptyStateProps {
  illustration: IllustrationName
  title: string
  message: string
  /** The buttons for the next action. */
  children?: ReactNode
}

/** Fills the free space of its parent, and scrolls when that is too small. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-6 pb-8 pt-2"
    >
      <Illustration name={illustration} />
      <View className="w-full max-w-[310px] gap-2 pt-4">
        <Text role="heading" variant="sheetTitle" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
        {children && <View className="gap-3 pt-4">{children}</View>}
      </View>
    </ScrollView>
  )
}
