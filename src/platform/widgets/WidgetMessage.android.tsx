import type { JSX } from 'react'
import { FlexWidget, SvgWidget } from 'react-native-android-widget'
import type { Theme } from '@/design/themes'
import { i18n } from '@/i18n'
import { WidgetText } from './WidgetText.android'

interface WidgetMessageProps {
  state: 'notChosen' | 'removed' | 'noRows'
  url: string
  theme: Theme
}

export function WidgetMessage({ state, url, theme: { colors } }: WidgetMessageProps): JSX.Element {
  const title = i18n.t(`widgets.content.${state}Title`)
  const help = i18n.t(`widgets.content.${state}Help`)
  const tableSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <g fill="none" stroke="${colors.mutedForeground}" stroke-width="2">
      <rect x="3" y="3" width="18" height="18" rx="2"/><path d="M9 3v18M3 9h18"/>
    </g>
  </svg>`
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={`${title}. ${help}`}
      style={{ flex: 1, width: 'match_parent', alignItems: 'center', justifyContent: 'center' }}
    >
      <SvgWidget svg={tableSvg} style={{ width: 22, height: 22, marginBottom: 4 }} />
      <WidgetText text={title} color={colors.foreground} fontSize={15} fontWeight="bold" />
      <WidgetText
        text={help}
        color={colors.mutedForeground}
        fontSize={13}
        maxLines={2}
        textAlign="center"
      />
    </FlexWidget>
  )
}
