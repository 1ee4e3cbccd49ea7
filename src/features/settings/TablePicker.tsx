import { FlashList } from '@shopify/flash-list'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { getListPosition, ListRow } from '@/components/ui/ListRow'
import { TableIcon } from '@/components/ui/TableIcon'
import type { TableRecord } from '@/domain/table'

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 }

interface TablePickerProps {
  tables: readonly Pick<TableRecord, 'id' | 'name' | 'icon' | 'color'>[]
  selectedTableId: string | null
  /** The table whose row is marked "Default". */
  defaultTableId?: string | null
  onSelect: (tableId: string) => void
  /** Scrolls with the list. */
  header?: ReactElement
  /** Adds a last row, "New table". */
  onCreateTable?: () => void
}

export function TablePicker({
  tables,
  selectedTableId,
  defaultTableId,
  onSelect,
  header,
  onCreateTable,
}: TablePickerProps): ReactNode {
  const { t } = useTranslation()
  const rowCount = tables.length + (onCreateTable ? 1 : 0)

  return (
    <FlashList
      data={tables}
      keyExtractor={(table) => table.id}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header}
      renderItem={({ item: table, index }) => (
        <ListRow
          title={table.name}
          value={table.id === defaultTableId ? t('settings.tablePicker.default') : undefined}
          leading={<TableIcon icon={table.icon} color={table.color} size={36} />}
          position={getListPosition(index, rowCount)}
          isSelected={table.id === selectedTableId}
          onPress={() => onSelect(table.id)}
          className="min-h-14"
        />
      )}
      ListFooterComponent={
        onCreateTable && (
          <ListRow
            title={t('settings.tablePicker.newTable')}
            leading={
              <View className="h-9 w-9 items-center justify-center rounded-[10px] bg-muted">
                <Icon icon={Plus} tone="muted" />
              </View>
            }
            position={getListPosition(tables.length, rowCount)}
            onPress={() => onCreateTable()}
            className="min-h-14"
          />
        )
      }
    />
  )
}
