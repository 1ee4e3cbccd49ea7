import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/lib/cn'

/** The background of a screen, inset at the top and sides. The bottom edge is the content's job. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  // The adapted insets also exclude the controls in the corner of an iPad window.
  const { top, left, right } = useSafeAreaInsets({ cornerAdaptation: 'vertical' })
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  )
}

interface ReadableColumnProps {
  className?: string
  children: ReactNode
}

/** Centers its content and limits its width on a tablet. */
export function ReadableColumn({ className, children }: ReadableColumnProps): ReactNode {
  return <View className={cn('w-full max-w-[640px] self-center', className)}>{children}</View>
}

export interface ScreenBodyProps {
  /** Set to false for content that scrolls by itself. It then gets no margins. */
  isScrollable?: boolean
  children: ReactNode
}

export function ScreenBody({ isScrollable = true, children }: ScreenBodyProps): ReactNode {
  if (!isScrollable) return <ReadableColumn className="flex-1">{children}</ReadableColumn>
  return (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <ReadableColumn className="grow gap-5 px-4 pb-6 pt-1">{children}</ReadableColumn>
    </ScrollView>
  )
}
