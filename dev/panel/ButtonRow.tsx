import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, type ButtonProps } from '@/components/ui/Button'

export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {buttons.map((button) => (
        <Button key={button.label} variant="tinted" size="small" {...button} />
      ))}
    </View>
  )
}
