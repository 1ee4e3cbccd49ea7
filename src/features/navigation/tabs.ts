import History from 'lucide-react-native/icons/history'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Settings from 'lucide-react-native/icons/settings'
import Table2 from 'lucide-react-native/icons/table-2'

export const TABS = [
  { id: 'tables', routeName: 'index', href: '/', icon: Table2 },
  { id: 'templates', routeName: 'templates', href: '/templates', icon: LayoutTemplate },
  { id: 'history', routeName: 'history', href: '/history', icon: History },
  { id: 'settings', routeName: 'settings', href: '/settings', icon: Settings },
] as const

export type Tab = (typeof TABS)[number]
