import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import { Card } from '@/components/ui/Card'
import { Checkbox } from '@/components/ui/Checkbox'
import { Chip } from '@/components/ui/Chip'
import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { TableIcon } from '@/components/ui/TableIcon'
import type { WidgetRow, WidgetTable } from '@/domain/widgetData'
import { applyRowOrder, MAX_VISIBLE_ROW_COUNT } from '@/domain/widgetRows'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { useServices } from '@/features/app/services'
import { publishWidgets } from '@/features/widgets/publishWidgets'
import type { FakeWidgetHost } from '../fakes/FakeWidgetHost'

/** Lists the published widget data. A tap reaches the app through the shared container. */
export function WidgetPanel({ widgetHost }: { widgetHost: FakeWidgetHost }): ReactNode {
  const services = useServices()
  const tables = useStore(widgetHost.container, (container) => container.tables)
  const [selectedId, setSelectedId] = useState<string>()
  const table = tables.find(({ id }) => id === selectedId) ?? tables[0]

  function tapRow({ id: tableId }: WidgetTable, row: WidgetRow): void {
    widgetHost.addTap({
      tableId,
      rowId: row.id,
      checked: !row.checked,
      ...services.clock.getTime(),
    })
    publishWidgets(services).catch(reportSaveFailure)
  }

  return (
    <Section title="Widget data" footnote={table ? undefined : 'No table is published.'}>
      {table && (
        <View className="gap-2">
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            role="radiogroup"
            contentContainerClassName="gap-2"
          >
            {tables.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === table.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ScrollView>
          <Card>
            <ListRow
              title={table.name}
              titleVariant="cardTitle"
              subtitle={`Next reset: ${table.upcomingSlots[0] ?? 'none'}`}
              value={`${table.checkedCount}/${table.totalCount}`}
              leading={<TableIcon icon={table.icon} color={table.color} size={36} />}
            />
            {applyRowOrder(table.rows, table.rowOrder)
              .slice(0, MAX_VISIBLE_ROW_COUNT)
              .map((row) => (
                <ListRow
                  key={row.id}
                  role="checkbox"
                  aria-checked={row.checked}
                  title={row.item}
                  leading={<Checkbox isChecked={row.checked} color={table.color} />}
                  onPress={() => tapRow(table, row)}
                />
              ))}
          </Card>
        </View>
      )}
    </Section>
  )
}
