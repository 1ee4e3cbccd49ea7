import type { JSX } from 'react'
import { TextWidget, type HexColor, type TextWidgetStyle } from 'react-native-android-widget'

interface WidgetTextProps extends Omit<TextWidgetStyle, 'color'> {
  text: string
  color: string
  maxLines?: number
}

/** Ignores the system's font scale, because a widget can neither grow nor scroll. */
export function WidgetText({ text, color, maxLines = 1, ...style }: WidgetTextProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, color: color as HexColor }}
    />
  )
}
