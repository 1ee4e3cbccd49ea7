import {
  Button,
  Gauge,
  HStack,
  Image,
  Label,
  ProgressView,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui'
import {
  accessibilityLabel,
  buttonStyle,
  containerBackground,
  contentShape,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  shapes,
  strikethrough,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { JSX } from 'react'
import type { WidgetRow, WidgetTap } from '@/domain/widgetData'
import type { LayoutConfiguration, LayoutProps, LayoutTable } from './layoutProps'

/**
 * Babel serializes this function, and the widget extension evaluates it without the app. It can
 * reference only its parameters and @expo/ui, and no syntax that needs a Babel helper.
 */
export function ChecklistLayout(
  { tables, taps, strings, themes }: LayoutProps,
  environment: WidgetEnvironment<LayoutConfiguration>,
): JSX.Element {
  'widget'
  const family = environment.widgetFamily ?? 'systemMedium'
  const { colors, palette } = themes[environment.colorScheme ?? 'light']
  const tableId = environment.configuration.tableId ?? 'none'
  const table = tables.find((candidate) => candidate.id === tableId)
  const isLockScreen = family.startsWith('accessory')
  const background = containerBackground(isLockScreen ? 'clear' : colors.card, 'widget')
  const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' })

  // WidgetKit renders future entries in advance, and handles a tap after its entry's date.
  const date = new Date(Math.max(Date.now(), environment.date?.getTime() ?? 0))
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * 60_000)
  const localTime = localDate.toISOString().slice(0, 16)

  function isCurrentTap(tap: WidgetTap, rowId: string, cutoff: string): boolean {
    return tap.tableId === tableId && tap.rowId === rowId && tap.localTime >= cutoff
  }

  function applyResetsAndTaps(published: LayoutTable): LayoutTable {
    const passedSlot = published.upcomingSlots.filter((slot) => slot <= localTime).pop()
    const cutoff = passedSlot ?? published.cutoff
    let checkedCount = passedSlot ? 0 : published.checkedCount
    const rows = published.rows.map((row) => {
      const tap = taps.filter((candidate) => isCurrentTap(candidate, row.id, cutoff)).pop()
      const wasChecked = row.checked && !passedSlot
      const checked = tap?.checked ?? wasChecked
      checkedCount += Number(checked) - Number(wasChecked)
      return { ...row, checked, checkTimestamp: tap?.timestamp ?? row.checkTimestamp }
    })
    const direction = { fixed: 0, uncheckedFirst: 1, checkedFirst: -1 }[published.rowOrder]
    rows.sort((first, second) => direction * (Number(first.checked) - Number(second.checked)))
    return { ...published, cutoff, checkedCount, rows }
  }

  // Replaces the row's tap of this period only. Past runs need the taps of earlier periods.
  function recordTap(row: WidgetRow, cutoff: string): Partial<LayoutProps> {
    const tap = {
      tableId,
      rowId: row.id,
      checked: !row.checked,
      localTime: localTime > cutoff ? localTime : cutoff,
      timestamp: Math.max(Date.now(), row.checkTimestamp + 1),
    }
    return { taps: taps.filter((other) => !isCurrentTap(other, row.id, cutoff)).concat(tap) }
  }

  function renderMessage(title: string, help: string): JSX.Element {
    if (family === 'accessoryCircular') {
      return <Image systemName="tablecells" modifiers={[accessibilityLabel(title)]} />
    }
    if (isLockScreen) return <Label systemImage="tablecells" title={title} />
    const titleStyle = [font({ size: 15, weight: 'bold' }), foregroundStyle(colors.foreground)]
    const fill = frame({ maxWidth: Infinity, maxHeight: Infinity })
    return (
      <VStack spacing={4} modifiers={[multilineTextAlignment('center'), fill]}>
        <Image systemName="tablecells" size={20} color={colors.mutedForeground} />
        <Text modifiers={titleStyle}>{title}</Text>
        <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.mutedForeground)]}>
          {help}
        </Text>
      </VStack>
    )
  }

  function renderRow(row: WidgetRow, { color, cutoff }: LayoutTable): JSX.Element {
    const isLarge = family === 'systemLarge'
    const state = row.checked ? strings.checked : strings.unchecked
    const hitArea = [frame({ maxHeight: isLarge ? 44 : 29 }), contentShape(shapes.rectangle())]
    const itemStyle = [
      font({ size: isLarge ? 16 : 14 }),
      strikethrough({ isActive: row.checked, pattern: 'solid' }),
      foregroundStyle(row.checked ? colors.mutedForeground : colors.foreground),
      lineLimit(1),
      fillWidth,
    ]
    // The target includes the displayed state, so a double tap matches no button the second time.
    return (
      <Button
        key={row.id}
        target={`${row.id}:${row.checked}`}
        onPress={() => recordTap(row, cutoff)}
        modifiers={[buttonStyle('plain'), accessibilityLabel(`${row.item}, ${state}`)]}
      >
        <HStack spacing={7} modifiers={hitArea}>
          <Image
            systemName={row.checked ? 'checkmark.circle.fill' : 'circle'}
            size={isLarge ? 23 : 19}
            color={row.checked ? palette[color].fill : colors.control}
          />
          <Text modifiers={itemStyle}>{row.item}</Text>
        </HStack>
      </Button>
    )
  }

  function renderHomeScreen(current: LayoutTable, count: string, isDone: boolean): JSX.Element {
    const color = palette[current.color].text
    const headerStyle = [font({ size: 14, weight: 'bold' }), foregroundStyle(color), lineLimit(1)]
    const rows = current.rows.slice(0, family === 'systemSmall' ? 4 : 8)
    const hasTwoColumns = family === 'systemMedium' && rows.length > 4
    const columns = (hasTwoColumns ? [rows.slice(0, 4), rows.slice(4)] : [rows]).map(
      (columnRows, index) => (
        <VStack key={index} spacing={0}>
          {columnRows.map((row) => renderRow(row, current))}
        </VStack>
      ),
    )
    return (
      <VStack spacing={4} modifiers={[frame({ maxHeight: Infinity, alignment: 'top' })]}>
        <HStack spacing={6}>
          <Image systemName={current.symbol} size={15} color={color} />
          <Text modifiers={headerStyle.concat(fillWidth)}>{current.name}</Text>
          <Text modifiers={headerStyle.concat(monospacedDigit(), layoutPriority(1))}>
            {isDone && family !== 'systemSmall' ? strings.allDone : count}
          </Text>
        </HStack>
        {rows.length === 0 && renderMessage(strings.noRowsTitle, strings.noRowsHelp)}
        <HStack alignment="top" spacing={12}>
          {columns}
        </HStack>
      </VStack>
    )
  }

  function renderTable(current: LayoutTable): JSX.Element {
    const { name, checkedCount, totalCount } = current
    const count = `${checkedCount}/${totalCount}`
    const progress = checkedCount / Math.max(totalCount, 1)
    const isDone = progress === 1
    const symbol = isDone ? 'checkmark.seal.fill' : current.symbol
    const summary = `${count} ${strings.checked}`
    if (!isLockScreen) return renderHomeScreen({ ...current, symbol }, count, isDone)
    if (family === 'accessoryInline') {
      return <Label systemImage={symbol} title={`${count} ${name}`} />
    }
    if (family === 'accessoryCircular') {
      // expo-widgets does not render the labels of a Gauge.
      return (
        <ZStack>
          <Gauge
            value={progress}
            modifiers={[gaugeStyle('circularCapacity'), accessibilityLabel(name)]}
          />
          <Text modifiers={[lineLimit(1), minimumScaleFactor(0.4), frame({ width: 40 })]}>
            {count}
          </Text>
        </ZStack>
      )
    }
    const nameStyle = [font({ size: 15, weight: 'bold' }), lineLimit(1)]
    return (
      <VStack alignment="leading" spacing={3}>
        <Label systemImage={symbol} title={name} modifiers={nameStyle} />
        <Text modifiers={[font({ size: 15 }), lineLimit(1)]}>{summary}</Text>
        <ProgressView value={progress} />
      </VStack>
    )
  }

  if (!table) {
    const title = tableId === 'none' ? strings.notChosenTitle : strings.removedTitle
    const help = tableId === 'none' ? strings.notChosenHelp : strings.removedHelp
    return <VStack modifiers={[background]}>{renderMessage(title, help)}</VStack>
  }
  const content = renderTable(applyResetsAndTaps(table))
  return <VStack modifiers={[background, widgetURL(table.url)]}>{content}</VStack>
}
