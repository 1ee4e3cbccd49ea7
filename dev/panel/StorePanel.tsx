import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Section } from '@/components/ui/Section'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import type { Fakes } from '../fakes/createFakes'
import { AD_OUTCOMES } from '../fakes/FakeAdProvider'
import { PURCHASE_OUTCOMES, STORE_CONNECTIONS } from '../fakes/FakeBilling'

const PURCHASE_STATUSES = ['notOwned', 'pending', 'owned'] as const

interface OutcomeControlProps<Value> {
  label: string
  values: readonly Value[]
  initialValue: Value
  onChange: (value: Value) => void
}

function OutcomeControl<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: OutcomeControlProps<Value>): ReactNode {
  const [selectedValue, setSelectedValue] = useState(initialValue)
  return (
    <View className="gap-1">
      <Text variant="caption" className="px-1">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={values.map((value) => ({ value, label: value }))}
        value={selectedValue}
        onChange={(value) => {
          setSelectedValue(value)
          onChange(value)
        }}
      />
    </View>
  )
}

export function StorePanel({
  billing,
  adProvider,
}: Pick<Fakes, 'billing' | 'adProvider'>): ReactNode {
  return (
    <Section title="Store and ads">
      <View className="gap-3">
        <OutcomeControl
          label="Next purchase"
          values={PURCHASE_OUTCOMES}
          initialValue={billing.purchaseOutcome}
          onChange={(outcome) => billing.setPurchaseOutcome(outcome)}
        />
        <OutcomeControl
          label="Account status (approves, declines or refunds)"
          values={PURCHASE_STATUSES}
          initialValue={billing.status}
          onChange={(status) => billing.publishStatus(status)}
        />
        <OutcomeControl
          label="Store connection"
          values={STORE_CONNECTIONS}
          initialValue={billing.connection}
          onChange={(connection) => billing.setConnection(connection)}
        />
        <OutcomeControl
          label="Banner on the next visit to Tables"
          values={AD_OUTCOMES}
          initialValue={adProvider.outcome}
          onChange={(outcome) => adProvider.setOutcome(outcome)}
        />
      </View>
    </Section>
  )
}
