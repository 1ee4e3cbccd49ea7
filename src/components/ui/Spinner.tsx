import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useToneColor } from './Icon'
import type { Tone } from './Text'

/** A decorative activity indicator. The text or control around it states what is in progress. */
export function Spinner({ tone = 'muted' }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-hidden color={useToneColor(tone)} />
}
