import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'

interface HelpCardProps {
  title: string
  steps: readonly string[]
  footnote: string
  color: PaletteColor
  scene: ReactNode
}

export function HelpCard({ title, steps, footnote, color, scene }: HelpCardProps): ReactNode {
  const { text, tint } = useTheme().palette[color]
  return (
    <Card>
      <View
        aria-hidden
        className="h-40 items-center justify-center px-4"
        style={{ backgroundColor: tint }}
      >
        {scene}
      </View>
      <View className="gap-3 p-4">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row items-start gap-3">
            <View
              className="min-w-[22px] items-center rounded-full px-1.5 py-[3px]"
              style={{ backgroundColor: tint }}
            >
              <Text isTabular className="font-semibold text-xs" style={{ color: text }}>
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
        <Text variant="caption">{footnote}</Text>
      </View>
    </Card>
  )
}
