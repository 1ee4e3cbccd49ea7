import type { ReactNode } from 'react'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { loadLargeTable, loadSampleTables } from '../samples/sampleTables'

export function SamplePanel({ onLoaded }: { onLoaded: () => void }): ReactNode {
  const services = useServices()
  const { runTask } = useCommand()
  return (
    <Section title="Sample data">
      <Card>
        <ListRow
          title="Load sample tables"
          tone="primary"
          onPress={() => runTask(() => loadSampleTables(services).then(onLoaded))}
        />
        <ListRow
          title="Load a 2,000-row table"
          tone="primary"
          onPress={() => runTask(() => loadLargeTable(services).then(onLoaded))}
        />
      </Card>
    </Section>
  )
}
