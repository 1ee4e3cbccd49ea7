import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'
import { editDraftRow } from '../editor/editorActions'
import { useGrid, useGridState } from '../state/useGrid'
import { changeView } from '../state/viewActions'
import { AllRowsHidden } from './AllRowsHidden'
import { COLUMN_CLASSES } from './columnClasses'

export function GridFooter(): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const { color, hiddenRowCount, hasVisibleRows } = useGridState(({ view }) => ({
    color: view.table.color,
    hiddenRowCount: view.hiddenRowCount,
    hasVisibleRows: view.visibleRowIds.length > 0,
  }))
  const textColor = useTheme().palette[color].text

  // The bottom padding lets the last controls scroll clear of the snackbar.
  return (
    <View className="pb-24">
      <Pressable
        role="button"
        aria-label={t('grid.addRow')}
        onPress={() => editDraftRow(grid)}
        className="min-h-12 flex-row items-center active:bg-muted"
      >
        <View className={COLUMN_CLASSES.checked}>
          <Icon icon={Plus} color={textColor} />
        </View>
        <Text className="font-medium" style={{ color: textColor }}>
          {t('grid.addRow')}
        </Text>
      </Pressable>
      {hiddenRowCount > 0 && (
        <View className="mx-4 mb-4 mt-1 flex-row items-center justify-between rounded-[14px] bg-background px-4">
          <Text variant="label" tone="muted" isTabular>
            {t('grid.hiddenRows', { count: hiddenRowCount })}
          </Text>
          <Button
            variant="text"
            size="small"
            label={t('grid.show')}
            aria-label={t('grid.showCheckedRows')}
            onPress={() => changeView(grid, { hideChecked: false })}
          />
        </View>
      )}
      {!hasVisibleRows && <AllRowsHidden />}
    </View>
  )
}
