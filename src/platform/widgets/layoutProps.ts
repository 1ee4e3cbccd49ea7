import { THEMES } from '@/design/themes'
import { getTableIcon } from '@/domain/tableIcons'
import type { WidgetTable, WidgetTap } from '@/domain/widgetData'
import { i18n } from '@/i18n'
import type { widgets } from '@/i18n/en/widgets'
import { getTableUrl } from './widgetIdentifiers'

export interface LayoutTable extends WidgetTable {
  symbol: ReturnType<typeof getTableIcon>['sfSymbol'] | 'checkmark.seal.fill'
  url: string
}

/** Everything that the iOS layout needs, since it cannot import anything. */
export interface LayoutProps {
  tables: LayoutTable[]
  /** Oldest first, with at most one tap for each row and period. */
  taps: WidgetTap[]
  strings: Record<keyof typeof widgets.content, string>
  themes: typeof THEMES
}

export interface LayoutConfiguration {
  /** Null or `'none'` until the user picks a table. */
  tableId: string | null
}

export function createLayoutProps(tables: WidgetTable[], taps: WidgetTap[]): LayoutProps {
  return {
    tables: tables.map((table) => ({
      ...table,
      symbol: getTableIcon(table.icon).sfSymbol,
      url: getTableUrl(table.id),
    })),
    taps,
    strings: i18n.t('widgets.content', { returnObjects: true }),
    themes: THEMES,
  }
}
