import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'

/** A rounded surface without padding, so that list rows reach its edges. */
export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={cn('overflow-hidden rounded-2xl border border-border bg-card', className)}
      {...props}
    />
  )
}
