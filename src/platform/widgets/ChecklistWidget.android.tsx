import type { JSX } from 'react'
import { FlexWidget, type HexColor } from 'react-native-android-widget'
import type { Theme } from '@/design/themes'
import { getTableIcon } from '@/domain/tableIcons'
import type { WidgetRow, WidgetTable } from '@/domain/widgetData'
import { applyRowOrder, MAX_VISIBLE_ROW_COUNT } from '@/domain/widgetRows'
import { i18n } from '@/i18n'
import { APP_URL, getTableUrl } from './widgetIdentifiers'
import { WidgetMessage } from './WidgetMessage.android'
import { WidgetRowButton } from './WidgetRowButton.android'
import { WidgetText } from './WidgetText.android'

const SHORT_COLUMN_ROW_COUNT = 4
const TWO_COLUMN_MIN_WIDTH = 240
const LONG_COLUMN_MIN_HEIGHT = 280
const MAX_ROW_HEIGHT = 52
const VERTICAL_PADDING = 8

interface TableContentProps {
  table: WidgetTable
  width: number
  height: number
  theme: Theme
}

interface ChecklistWidgetProps extends Omit<TableContentProps, 'table'> {
  table: WidgetTable | undefined
  isConfigured: boolean
}

function splitIntoColumns(rows: WidgetRow[], columnLength: number, width: number): WidgetRow[][] {
  const firstColumn = rows.slice(0, columnLength)
  const secondColumn = rows.slice(columnLength, MAX_VISIBLE_ROW_COUNT)
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH && secondColumn.length > 0
  return hasTwoColumns ? [firstColumn, secondColumn] : [firstColumn]
}

function TableHeader({ table, width, height, theme }: TableContentProps): JSX.Element {
  const { name, checkedCount, totalCount } = table
  const color = theme.palette[table.color].text
  const icon = String.fromCodePoint(getTableIcon(table.icon).codePoint)
  const isDone = totalCount > 0 && checkedCount === totalCount
  const isWide = width >= TWO_COLUMN_MIN_WIDTH
  const progress =
    isDone && isWide ? i18n.t('widgets.content.allDone') : `${checkedCount}/${totalCount}`
  const fontSize = isWide ? 16 : 14
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: getTableUrl(table.id) }}
      accessibilityLabel={i18n.t('widgets.headerLabel', { name, checkedCount, totalCount })}
      style={{ width: 'match_parent', height, flexDirection: 'row', alignItems: 'center' }}
    >
      <WidgetText text={icon} color={color} fontSize={fontSize + 5} fontFamily="TableIcons" />
      <FlexWidget style={{ flex: 1, width: 0, marginLeft: 8, marginRight: 4 }}>
        <WidgetText text={name} color={color} fontSize={fontSize} fontWeight="bold" />
      </FlexWidget>
      <WidgetText text={progress} color={color} fontSize={fontSize - 1} fontWeight="600" />
    </FlexWidget>
  )
}

function TableContent({ table, width, height, theme }: TableContentProps): JSX.Element {
  const columnLength =
    height >= LONG_COLUMN_MIN_HEIGHT ? MAX_VISIBLE_ROW_COUNT : SHORT_COLUMN_ROW_COUNT
  const columns = splitIntoColumns(applyRowOrder(table.rows, table.rowOrder), columnLength, width)
  // The header is as high as a row.
  const availableRowHeight = Math.floor((height - 2 * VERTICAL_PADDING) / (columnLength + 1))
  const rowHeight = Math.min(availableRowHeight, MAX_ROW_HEIGHT)
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <TableHeader table={table} width={width} height={rowHeight} theme={theme} />
      {table.rows.length === 0 && (
        <WidgetMessage state="noRows" url={getTableUrl(table.id)} theme={theme} />
      )}
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 12 }}>
        {columns.map((rows, columnIndex) => (
          <FlexWidget key={columnIndex} style={{ flex: 1, width: 0 }}>
            {rows.map((row) => (
              <WidgetRowButton
                key={row.id}
                row={row}
                table={table}
                height={rowHeight}
                theme={theme}
              />
            ))}
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  )
}

/** The library calls widget components as plain functions, so they cannot use hooks or fragments. */
export function ChecklistWidget({
  table,
  isConfigured,
  ...props
}: ChecklistWidgetProps): JSX.Element {
  const { theme } = props
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: 14,
        paddingVertical: VERTICAL_PADDING,
        borderRadius: 22,
        backgroundColor: theme.colors.card as HexColor,
      }}
    >
      {table ? (
        <TableContent table={table} {...props} />
      ) : (
        <WidgetMessage state={isConfigured ? 'removed' : 'notChosen'} url={APP_URL} theme={theme} />
      )}
    </FlexWidget>
  )
}
