import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View, type PressableProps } from 'react-native'
import { useIsLargeText } from '@/design/layout'
import { cn } from '@/lib/cn'
import { Checkbox } from './Checkbox'
import { Icon } from './Icon'
import { Text, type Tone } from './Text'

export type ListPosition = 'only' | 'first' | 'middle' | 'last'

export function getListPosition(index: number, count: number): ListPosition {
  if (count === 1) return 'only'
  if (index === 0) return 'first'
  return index === count - 1 ? 'last' : 'middle'
}

/** Returns the classes with which a cell of a virtualized list draws its part of a card. */
export const getListCellClasses = cva('overflow-hidden border-t border-border bg-card', {
  variants: {
    position: {
      // The negative margin puts the first row's divider under the border of its `Card`.
      inCard: '-mt-px',
      only: 'rounded-2xl border-x border-b',
      first: 'rounded-t-2xl border-x',
      middle: 'border-x',
      last: 'rounded-b-2xl border-x border-b',
    },
  },
  defaultVariants: { position: 'inCard' },
})

const CONTENT_CLASSES = 'min-h-[52px] flex-1 flex-row items-center gap-3 px-3.5 py-2'

export interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string
  titleVariant?: 'body' | 'cardTitle'
  subtitle?: string
  /** Muted text at the end of the row or, at large text sizes, under the title. */
  value?: string
  icon?: LucideIcon
  tone?: Tone
  leading?: ReactNode
  /** Decoration at the end of the row. */
  trailing?: ReactNode
  /** A control at the end of the row, outside the row's own touch target. */
  action?: ReactNode
  hasChevron?: boolean
  /** Makes the row a radio button. */
  isSelected?: boolean
  /** Set for a row of a virtualized list, which has no `Card` around it. */
  position?: ListPosition
}

export function ListRow({
  title,
  titleVariant,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  action,
  hasChevron,
  isSelected,
  position,
  ...props
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const isRadio = isSelected !== undefined
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'muted'} />}
      {leading}
      <View className="flex-1">
        <Text variant={titleVariant} tone={tone}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        {value !== undefined && isLargeText && <Text variant="caption">{value}</Text>}
      </View>
      {value !== undefined && !isLargeText && (
        <Text
          tone="muted"
          numberOfLines={1}
          className={cn('max-w-[45%]', isRadio ? 'text-sm' : 'text-[15px]', hasChevron && '-mr-2')}
        >
          {value}
        </Text>
      )}
      {trailing}
      {isRadio && <Checkbox isChecked={isSelected} />}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  )

  return (
    <View className={cn('flex-row items-center', getListCellClasses({ position }))}>
      {props.onPress ? (
        <Pressable
          role={isRadio ? 'radio' : 'button'}
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          aria-checked={isSelected}
          {...props}
          className={cn(
            CONTENT_CLASSES,
            'active:bg-muted',
            props.disabled && 'opacity-40',
            props.className,
          )}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={CONTENT_CLASSES}>
          {content}
        </View>
      )}
      {action && <View className="max-w-[50%] pr-3.5">{action}</View>}
    </View>
  )
}
