import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { useTheme } from '@/design/ThemeProvider'

const SIZE = 56
const MARGIN = 16

/** The distance from the bottom of the list to the top of the button. */
export const NEW_TABLE_BUTTON_OFFSET = SIZE + MARGIN

export function NewTableButton(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Pressable
      role="button"
      aria-label={t('tables.newTable')}
      onPress={() => router.navigate('/new-table')}
      className="absolute items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{
        width: SIZE,
        height: SIZE,
        right: MARGIN,
        bottom: MARGIN,
        boxShadow: `0 6px 14px ${colors.primaryShadow}`,
      }}
    >
      <Icon icon={Plus} tone="onPrimary" size={28} />
    </Pressable>
  )
}
