import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Section } from '@/components/ui/Section'
import { useLocalTime } from '@/features/app/useLocalTime'
import type { DevClock } from '../DevClock'

const STEPS = [
  { label: '+1 hour', minuteCount: 60 },
  { label: '+1 day', minuteCount: 24 * 60 },
  { label: '+1 week', minuteCount: 7 * 24 * 60 },
]

export function ClockPanel({ clock }: { clock: DevClock }): ReactNode {
  const localTime = useLocalTime()
  return (
    <Section title={`Clock: ${localTime.replace('T', ' ')}`}>
      <View className="flex-row flex-wrap gap-x-2">
        {STEPS.map(({ label, minuteCount }) => (
          <Button
            key={label}
            label={label}
            variant="tinted"
            size="small"
            onPress={() => clock.advanceMinutes(minuteCount)}
          />
        ))}
        <Button
          label="Real time"
          variant="secondary"
          size="small"
          onPress={() => clock.setOffset(0)}
        />
      </View>
    </Section>
  )
}
