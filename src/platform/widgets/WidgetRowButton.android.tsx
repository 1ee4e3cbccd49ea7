import type { JSX } from 'react'
import { FlexWidget, OverlapWidget, SvgWidget, type HexColor } from 'react-native-android-widget'
import type { Theme } from '@/design/themes'
import type { WidgetRow, WidgetTable } from '@/domain/widgetData'
import { i18n } from '@/i18n'
import { WidgetText } from './WidgetText.android'

const LARGE_TEXT_MIN_ROW_HEIGHT = 34

interface WidgetRowButtonProps {
  row: WidgetRow
  table: WidgetTable
  height: number
  theme: Theme
}

function createCheckboxSvg({
  row,
  table,
  theme: { colors, palette },
}: WidgetRowButtonProps): string {
  const shapes = row.checked
    ? `<circle cx="12" cy="12" r="12" fill="${palette[table.color].fill}"/>
       <path d="M7 12.5l3.5 3.5 6.5-7.5" fill="none" stroke="${colors.card}" stroke-width="2.4"
         stroke-linecap="round" stroke-linejoin="round"/>`
    : `<circle cx="12" cy="12" r="11" fill="none" stroke="${colors.control}" stroke-width="2"/>`
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${shapes}</svg>`
}

/** `TextWidget` has no text decoration, so this line overlaps the text. */
function Strikethrough({ color }: { color: string }): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', justifyContent: 'center' }}>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 1,
          marginTop: 2,
          backgroundColor: color as HexColor,
        }}
      />
    </FlexWidget>
  )
}

export function WidgetRowButton(props: WidgetRowButtonProps): JSX.Element {
  const { row, table, height, theme } = props
  const fontSize = height >= LARGE_TEXT_MIN_ROW_HEIGHT ? 16 : 14
  const checkboxSize = Math.min(fontSize + 6, height - 2)
  const color = row.checked ? theme.colors.mutedForeground : theme.colors.foreground
  const state = i18n.t(row.checked ? 'widgets.content.checked' : 'widgets.content.unchecked')
  return (
    <FlexWidget
      clickAction="SET_CHECKED"
      clickActionData={{ tableId: table.id, rowId: row.id, checked: !row.checked }}
      accessibilityLabel={`${row.item}, ${state}`}
      style={{ width: 'match_parent', height, flexDirection: 'row', alignItems: 'center' }}
    >
      <SvgWidget
        svg={createCheckboxSvg(props)}
        style={{ width: checkboxSize, height: checkboxSize, marginRight: 8 }}
      />
      {/* A FrameLayout stretches its match_parent children only if it has at least two. */}
      <OverlapWidget>
        <WidgetText text={row.item} color={color} fontSize={fontSize} width="match_parent" />
        {row.checked && <Strikethrough color={color} />}
      </OverlapWidget>
    </FlexWidget>
  )
}
