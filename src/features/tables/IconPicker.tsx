import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Sheet } from '@/components/ui/Sheet'
import { TableGlyph } from '@/components/ui/TableIcon'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'
import { getTableIcon, TABLE_ICONS, type TableIconDefinition } from '@/domain/tableIcons'

/** Three rows of six, less the button that opens the full picker. */
const INLINE_ICON_COUNT = 17
const CELL_CLASSES = 'w-[16.6%] items-center py-1 active:opacity-60'
const TILE_CLASSES =
  'h-[46px] w-[46px] max-w-[92%] items-center justify-center rounded-xl bg-background'

/** Returns the first icons, with the last one replaced if `selectedIcon` is not among them. */
function getInlineIcons(selectedIcon: TableIconDefinition): TableIconDefinition[] {
  const icons = TABLE_ICONS.slice(0, INLINE_ICON_COUNT)
  return icons.includes(selectedIcon) ? icons : [...icons.slice(0, -1), selectedIcon]
}

interface IconPickerProps {
  value: string
  color: PaletteColor
  onChange: (icon: string) => void
}

export function IconPicker({ value, color, onChange }: IconPickerProps): ReactNode {
  const { t } = useTranslation()
  const { colors, palette } = useTheme()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { fill, tint } = palette[color]
  const selectedIcon = getTableIcon(value)

  function renderOption({ name }: TableIconDefinition): ReactNode {
    const isSelected = name === selectedIcon.name
    return (
      <Pressable
        key={name}
        role="radio"
        aria-label={t(`tables.icons.${name}`)}
        aria-checked={isSelected}
        className={CELL_CLASSES}
        onPress={() => {
          onChange(name)
          setIsSheetOpen(false)
        }}
      >
        <View
          className={TILE_CLASSES}
          style={isSelected && { borderWidth: 2, borderColor: fill, backgroundColor: tint }}
        >
          <TableGlyph icon={name} color={isSelected ? fill : colors.mutedForeground} size={24} />
        </View>
      </Pressable>
    )
  }

  return (
    <View className="flex-row flex-wrap px-2">
      {getInlineIcons(selectedIcon).map(renderOption)}
      <Pressable
        role="button"
        aria-label={t('tables.form.moreIcons')}
        className={CELL_CLASSES}
        onPress={() => setIsSheetOpen(true)}
      >
        <View className={TILE_CLASSES}>
          <Icon icon={Ellipsis} tone="muted" />
        </View>
      </Pressable>
      <Sheet
        isOpen={isSheetOpen}
        title={t('tables.form.chooseIcon')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View className="flex-row flex-wrap">{TABLE_ICONS.map(renderOption)}</View>
      </Sheet>
    </View>
  )
}
