import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { useTheme } from '@/design/ThemeProvider'
import type { Theme } from '@/design/themes'
import type { Tone } from './Text'

const TONE_TOKENS: Record<Tone, keyof Theme['colors']> = {
  default: 'foreground',
  muted: 'mutedForeground',
  primary: 'primary',
  onPrimary: 'primaryForeground',
  accent: 'accent',
  destructive: 'destructive',
  success: 'success',
}

export function useToneColor(tone: Tone): string {
  return useTheme().colors[TONE_TOKENS[tone]]
}

interface IconProps {
  icon: LucideIcon
  size?: number
  tone?: Tone
  /** A color value from the theme. It overrides `tone`. */
  color?: string
  strokeWidth?: number
}

/** A decorative icon. The control around it has the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'default',
  color,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const toneColor = useToneColor(tone)
  return <Glyph aria-hidden size={size} color={color ?? toneColor} strokeWidth={strokeWidth} />
}
