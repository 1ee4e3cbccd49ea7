import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { navigateBack } from '@/lib/navigateBack'
import { IconButton } from './IconButton'
import { MAX_HEADER_FONT_SCALE, Text } from './Text'

export interface BackHeaderProps {
  title?: string
  /** Shown before the title. */
  leading?: ReactNode
  /** The buttons at the end of the header. */
  actions?: ReactNode
}

export function BackHeader({ title, leading, actions }: BackHeaderProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="min-h-12 flex-row items-center px-1">
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        label={t('common.back')}
        onPress={navigateBack}
      />
      <View className="flex-1 flex-row items-center gap-2 pr-2">
        {leading}
        {title !== undefined && (
          <Text
            role="heading"
            variant="cardTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="shrink"
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  )
}
