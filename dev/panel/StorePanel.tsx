import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Section } from '@/components/ui/Section'
import type { Fakes } from '../fakes/createFakes'
import { AD_OUTCOMES } from '../fakes/FakeAdProvider'
import { PURCHASE_OUTCOMES, STORE_CONNECTIONS } from '../fakes/FakeBilling'
import { OutcomeControl } from './OutcomeControl'

const PURCHASE_STATUSES = ['notOwned', 'pending', 'owned'] as const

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
