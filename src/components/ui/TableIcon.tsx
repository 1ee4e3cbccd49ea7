import createIconSet from '@expo/vector-icons/createIconSet'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { FONT_SOURCES } from '@/design/fonts'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'
import { getTableIcon, TABLE_ICONS } from '@/domain/tableIcons'

const GLYPH_MAP = Object.fromEntries(TABLE_ICONS.map(({ name, codePoint }) => [name, codePoint]))
const IconSet = createIconSet(GLYPH_MAP, 'TableIcons', FONT_SOURCES.TableIcons)

interface TableGlyphProps {
  icon: string
  /** A color value from the theme. */
  color: string
  size: number
}

/** A table's icon without its tile. */
export function TableGlyph({ icon, color, size }: TableGlyphProps): ReactNode {
  return <IconSet aria-hidden name={getTableIcon(icon).name} color={color} size={size} />
}

interface TableIconProps {
  icon: string
  color: PaletteColor
  size?: number
}

export function TableIcon({ icon, color, size = 44 }: TableIconProps): ReactNode {
  const { fill, tint } = useTheme().palette[color]
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor: tint }}
    >
      <TableGlyph icon={icon} color={fill} size={Math.round(size * 0.56)} />
    </View>
  )
}
