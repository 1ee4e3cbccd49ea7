import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Mic from 'lucide-react-native/icons/mic'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppIcon } from '@/components/ui/AppIcon'
import { Checkbox } from '@/components/ui/Checkbox'
import { Icon } from '@/components/ui/Icon'
import { ProgressRing } from '@/components/ui/ProgressRing'
import { TableGlyph } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'

/** A scene has a fixed size, so its text ignores the system's font scale. */
function SceneText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text variant="label" allowFontScaling={false} {...props} />
}

export function WidgetScene(): ReactNode {
  const { t } = useTranslation()
  const { text: color } = useTheme().palette.green
  const { name, count, items } = t('help.exampleTable', { returnObjects: true })
  return (
    <View className="w-[188px] gap-1.5 rounded-[22px] bg-card p-3.5">
      <View className="flex-row items-center gap-2">
        <TableGlyph icon="cart" color={color} size={18} />
        <SceneText className="flex-1 font-semibold" style={{ color }}>
          {name}
        </SceneText>
        <SceneText className="font-semibold" style={{ color }}>
          {count}
        </SceneText>
      </View>
      {items.map((item, index) => (
        <View key={item} className="flex-row items-center gap-2">
          <Checkbox isChecked={index === 0} color="green" size={18} />
          <SceneText className={index === 0 ? 'text-muted-foreground line-through' : undefined}>
            {item}
          </SceneText>
        </View>
      ))}
    </View>
  )
}

export function LockScreenScene(): ReactNode {
  const { t } = useTranslation()
  const { text: color } = useTheme().palette.purple
  return (
    <View className="mt-5 w-[188px] flex-1 items-center gap-2 rounded-t-[32px] bg-card pt-3">
      <View className="h-3 w-12 rounded-full bg-muted" />
      <SceneText variant="screenTitle" style={{ color }}>
        {t('help.exampleTime')}
      </SceneText>
      <View className="flex-row items-center gap-2 rounded-2xl bg-background px-3 py-2">
        <ProgressRing checkedCount={1} totalCount={3} color="purple" />
        <SceneText className="font-semibold">{t('help.exampleTable.count')}</SceneText>
      </View>
    </View>
  )
}

export function VoiceScene({ request, reply }: { request: string; reply: string }): ReactNode {
  return (
    <View className="w-full max-w-[290px] gap-2.5">
      <View className="max-w-full flex-row items-center gap-2 self-end rounded-[20px] rounded-br-md bg-primary px-3.5 py-2.5">
        <Icon icon={Mic} tone="onPrimary" size={16} />
        <SceneText tone="onPrimary" className="shrink">
          {request}
        </SceneText>
      </View>
      <View className="flex-row items-center gap-2 self-start rounded-[20px] rounded-bl-md bg-card py-2.5 pl-2.5 pr-3.5">
        <AppIcon size={24} />
        <SceneText>{reply}</SceneText>
      </View>
    </View>
  )
}

export function ShareScene(): ReactNode {
  const otherAppClasses = 'h-11 w-11 items-center justify-center rounded-[10px] bg-muted'
  return (
    <View className="mt-5 w-[236px] flex-1 gap-2.5 rounded-t-3xl bg-card px-6 pt-2">
      <View className="mb-1 h-1 w-8 self-center rounded-full bg-muted" />
      <View className="h-2.5 w-32 rounded-full bg-highlight" />
      <View className="h-2.5 w-20 rounded-full bg-highlight" />
      <View className="flex-row items-center justify-between pt-1">
        <View className={otherAppClasses}>
          <Icon icon={MessageCircle} tone="muted" />
        </View>
        <View className="rounded-2xl border-2 border-primary p-[3px]">
          <AppIcon size={48} />
        </View>
        <View className={otherAppClasses}>
          <Icon icon={Mail} tone="muted" />
        </View>
      </View>
    </View>
  )
}
