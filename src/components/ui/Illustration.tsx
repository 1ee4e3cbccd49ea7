import type { LucideIcon } from 'lucide-react-native'
import FileDown from 'lucide-react-native/icons/file-down'
import History from 'lucide-react-native/icons/history'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import Search from 'lucide-react-native/icons/search'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'
import { Icon } from './Icon'
import { ChartScene, RowsScene, TemplatesScene } from './illustrationScenes'

export type IllustrationName =
  'tables' | 'search' | 'history' | 'import' | 'templates' | 'chart' | 'error' | 'done'

interface IllustrationParts {
  scene: ReactNode
  badge?: { icon: LucideIcon; color: PaletteColor }
}

const ILLUSTRATIONS: Record<IllustrationName, IllustrationParts> = {
  tables: { scene: <RowsScene checkedCount={2} /> },
  search: {
    scene: <RowsScene checkedCount={1} highlightedIndex={1} />,
    badge: { icon: Search, color: 'blue' },
  },
  history: {
    scene: <RowsScene checkedCount={1} color="purple" />,
    badge: { icon: History, color: 'purple' },
  },
  import: {
    scene: <RowsScene checkedCount={2} color="teal" />,
    badge: { icon: FileDown, color: 'teal' },
  },
  templates: { scene: <TemplatesScene /> },
  chart: { scene: <ChartScene /> },
  error: { scene: <RowsScene checkedCount={0} />, badge: { icon: TriangleAlert, color: 'orange' } },
  done: {
    scene: <RowsScene checkedCount={3} color="green" />,
    badge: { icon: PartyPopper, color: 'green' },
  },
}

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors, palette } = useTheme()
  const { scene, badge } = ILLUSTRATIONS[name]
  return (
    <View aria-hidden className="p-4">
      <View
        className="h-[140px] w-[212px] rounded-2xl border border-border bg-card"
        style={{ transform: [{ rotate: '-3deg' }], boxShadow: `0 14px 28px -8px ${colors.shadow}` }}
      >
        {scene}
      </View>
      {badge && (
        <View
          className="absolute bottom-0 right-0 h-[52px] w-[52px] items-center justify-center rounded-full"
          style={{ backgroundColor: palette[badge.color].fill }}
        >
          <Icon icon={badge.icon} tone="onPrimary" size={24} />
        </View>
      )}
    </View>
  )
}
