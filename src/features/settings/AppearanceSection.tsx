import Moon from 'lucide-react-native/icons/moon'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Sun from 'lucide-react-native/icons/sun'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { OptionTile } from '@/components/ui/OptionTile'
import { Section } from '@/components/ui/Section'
import { useIsLargeText } from '@/design/layout'
import { useServices } from '@/features/app/services'
import { updateSettings } from '@/features/app/updateSettings'
import { useCommand } from '@/features/app/useCommand'
import { useSettings } from '@/features/app/useSettings'

const OPTIONS = [
  { appearance: 'light', icon: Sun },
  { appearance: 'dark', icon: Moon },
  { appearance: 'system', icon: Smartphone },
] as const

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const settings = useSettings()
  const { runTask } = useCommand()
  const isLargeText = useIsLargeText()
  const title = t('settings.appearance.title')

  return (
    <Section title={title}>
      <Card
        role="radiogroup"
        aria-label={title}
        className={isLargeText ? undefined : 'flex-row gap-2 p-2'}
      >
        {OPTIONS.map(({ appearance, icon }) => {
          const label = t(`settings.appearance.${appearance}`)
          const props = {
            icon,
            isSelected: appearance === settings.appearance,
            onPress: () => runTask(() => updateSettings(services, { appearance })),
          }
          return isLargeText ? (
            <ListRow key={appearance} title={label} {...props} />
          ) : (
            <OptionTile key={appearance} label={label} {...props} />
          )
        })}
      </Card>
    </Section>
  )
}
