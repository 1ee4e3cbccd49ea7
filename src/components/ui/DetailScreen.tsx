import type { ReactNode } from 'react'
import { BackHeader, type BackHeaderProps } from './BackHeader'
import { BottomInset } from './BottomInset'
import { ReadableColumn, Screen, ScreenBody, type ScreenBodyProps } from './Screen'
import { ScreenFooter } from './ScreenFooter'

interface DetailScreenProps extends BackHeaderProps, ScreenBodyProps {
  footer?: ReactNode
}

export function DetailScreen({
  footer,
  isScrollable,
  children,
  ...headerProps
}: DetailScreenProps): ReactNode {
  return (
    <Screen>
      <ReadableColumn>
        <BackHeader {...headerProps} />
      </ReadableColumn>
      <ScreenBody isScrollable={isScrollable}>{children}</ScreenBody>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : <BottomInset />}
    </Screen>
  )
}
