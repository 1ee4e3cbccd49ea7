import { cva, type VariantProps } from 'class-variance-authority'
import type { ComponentProps, ReactNode } from 'react'
import { Platform, Text as NativeText, type TextStyle } from 'react-native'
import { cn } from '@/lib/cn'

export const MAX_FONT_SCALE = 2
/** A title and its buttons share one row, which does not scroll. */
export const MAX_HEADER_FONT_SCALE = 1.4

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] }
const CODE_STYLE: TextStyle = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' }

const getTextClasses = cva('text-foreground', {
  variants: {
    variant: {
      screenTitle: 'font-bold text-3xl tracking-[-0.8px]',
      tableTitle: 'font-bold text-2xl tracking-[-0.6px]',
      sheetTitle: 'font-bold text-xl tracking-[-0.4px]',
      cardTitle: 'font-semibold text-lg tracking-[-0.2px]',
      body: 'font-normal text-base',
      label: 'font-medium text-md',
      caption: 'font-normal text-sm text-muted-foreground',
      sectionLabel: 'font-semibold text-xs uppercase tracking-[0.7px] text-muted-foreground',
      code: 'text-sm leading-[21px]',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted-foreground',
      primary: 'text-primary',
      onPrimary: 'text-primary-foreground',
      accent: 'text-accent',
      destructive: 'text-destructive',
      success: 'text-success',
    },
  },
  defaultVariants: { variant: 'body' },
})

interface TextProps extends ComponentProps<typeof NativeText>, VariantProps<typeof getTextClasses> {
  className?: string
  /** Gives all digits one width, so that a changing count does not shift its neighbors. */
  isTabular?: boolean
}

export type Tone = NonNullable<TextProps['tone']>

export function Text({
  variant,
  tone,
  isTabular,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const fontStyle = variant === 'code' ? CODE_STYLE : isTabular && TABULAR_STYLE
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={cn(getTextClasses({ variant, tone }), className)}
      // NativeWind resolves every class again whenever the identity of `style` changes.
      style={fontStyle ? [fontStyle, style] : style}
      {...props}
    />
  )
}
