import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { navigateBack } from '@/lib/navigateBack'
import { BottomInset } from './BottomInset'
import { Button, type ButtonProps } from './Button'
import { ReadableColumn, Screen, ScreenBody, type ScreenBodyProps } from './Screen'
import { ScreenFooter } from './ScreenFooter'
import { MAX_HEADER_FONT_SCALE, Text } from './Text'

interface FormScreenProps extends ScreenBodyProps {
  title: string
  onCancel?: () => void
  /** The text button opposite Cancel. */
  action?: ButtonProps
  footer?: ReactNode
}

export function FormScreen({
  title,
  onCancel = navigateBack,
  action,
  footer,
  ...bodyProps
}: FormScreenProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <ReadableColumn className="min-h-14 flex-row items-center gap-2 px-5">
        <Pressable
          role="button"
          onPress={() => onCancel()}
          className="min-h-11 min-w-16 justify-center active:opacity-60"
        >
          <Text tone="primary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t('common.cancel')}
          </Text>
        </Pressable>
        <Text
          role="heading"
          variant="cardTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-16">
          {action && (
            <Button
              variant="text"
              className="items-end"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              {...action}
            />
          )}
        </View>
      </ReadableColumn>
      <ScreenBody {...bodyProps} />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : <BottomInset />}
    </Screen>
  )
}
