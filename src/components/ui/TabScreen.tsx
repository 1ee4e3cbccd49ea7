import type { ReactNode } from 'react'
import { ReadableColumn, Screen, ScreenBody, type ScreenBodyProps } from './Screen'
import { Text } from './Text'

interface TabScreenProps extends ScreenBodyProps {
  title: string
  /** Shown opposite the title. */
  accessory?: ReactNode
}

export function TabScreen({ title, accessory, ...bodyProps }: TabScreenProps): ReactNode {
  return (
    <Screen>
      <ReadableColumn className="mt-1.5 min-h-[52px] flex-row flex-wrap content-center items-center justify-between gap-x-3 pl-5 pr-4">
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {accessory}
      </ReadableColumn>
      <ScreenBody {...bodyProps} />
    </Screen>
  )
}
