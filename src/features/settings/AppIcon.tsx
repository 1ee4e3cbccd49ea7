import type { ReactNode } from 'react'
import { G, Path, Rect, Svg } from 'react-native-svg'
import { THEMES } from '@/design/themes'

// The launcher icon is the same in both themes.
const { primary, primaryForeground } = THEMES.light.colors

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={240} fill={primary} />
      <G fill="none" stroke={primaryForeground} strokeLinecap="round" strokeLinejoin="round">
        <Path strokeWidth={64} d="M806 540A295 295 0 1 1 718 301L790 372M796 238V378H656" />
        <Path strokeWidth={80} d="M388 524l88 88 160-168" />
      </G>
    </Svg>
  )
}
