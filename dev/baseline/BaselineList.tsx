import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import { create } from 'zustand'
import type { RowContent } from '@/domain/row'
import { DRAW_DISTANCE } from '@/features/grid/list/GridList'

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: 'white' },
  row: { minHeight: 48, flexDirection: 'row', padding: 12, gap: 12 },
  checkbox: { width: 24, height: 24, borderRadius: 12, borderWidth: 2 },
  checked: { backgroundColor: 'black' },
  category: { width: 100, fontSize: 13 },
  item: { flex: 1, fontSize: 16, lineHeight: 22 },
})

const useBaselineStore = create<{ rows: RowContent[] }>(() => ({ rows: [] }))

export function showBaselineList(rows: RowContent[]): void {
  useBaselineStore.setState({ rows })
}

function toggleRow(target: RowContent): void {
  const { rows } = useBaselineStore.getState()
  showBaselineList(rows.map((row) => (row === target ? { ...row, checked: !row.checked } : row)))
}

function renderRow({ item: row }: { item: RowContent }): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={row.checked}
        onPress={() => toggleRow(row)}
        style={[styles.checkbox, row.checked && styles.checked]}
      />
      <Text style={styles.category}>{row.category}</Text>
      <Text style={styles.item}>{row.item}</Text>
    </View>
  )
}

/** The bare FlashList with which the benchmark compares the grid. It has no storage or gestures. */
export function BaselineList(): ReactNode {
  const rows = useBaselineStore((state) => state.rows)
  if (rows.length === 0) return null
  return (
    <View style={styles.screen}>
      <FlashList
        testID="grid-list"
        data={rows}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
      />
    </View>
  )
}
