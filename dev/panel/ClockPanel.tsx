import type { ReactNode } from 'react'
import { Section } from '@/components/ui/Section'
import { useLocalTime } from '@/features/app/useLocalTime'
import type { DevClock } from '../DevClock'
import { ButtonRow } from './ButtonRow'

export function ClockPanel({ clock }: { clock: DevClock }): ReactNode {
  const localTime = useLocalTime()
  return (
    <Section title={`Clock: ${localTime.replace('T', ' ')}`}>
      <ButtonRow
        buttons={[
          { label: '+1 hour', onPress: () => clock.advanceMinutes(60) },
          { label: '+1 day', onPress: () => clock.advanceMinutes(24 * 60) },
          { label: '+1 week', onPress: () => clock.advanceMinutes(7 * 24 * 60) },
          { label: 'Real time', onPress: () => clock.setOffset(0) },
        ]}
      />
    </Section>
  )
}
