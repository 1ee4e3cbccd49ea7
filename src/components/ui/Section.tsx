import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import { Text } from './Text'

interface SectionLabelProps {
  title: string
  className?: string
}

export function SectionLabel({ title, className }: SectionLabelProps): ReactNode {
  return (
    <Text role="heading" variant="sectionLabel" className={cn('px-1 pb-2', className)}>
      {title}
    </Text>
  )
}

interface SectionProps {
  title: string
  footnote?: string
  children: ReactNode
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View>
      <SectionLabel title={title} />
      {children}
      {footnote !== undefined && (
        <Text variant="caption" className="px-1 pt-3">
          {footnote}
        </Text>
      )}
    </View>
  )
}
