import type { Template } from '@/domain/template'
import { i18n } from '@/i18n'

const TEMPLATE_APPEARANCES = [
  { id: 'grocery', icon: 'cart', color: 'green' },
  { id: 'travelPacking', icon: 'bag-suitcase', color: 'purple' },
  { id: 'emergencyKit', icon: 'medical-bag', color: 'teal' },
  { id: 'weeklyInspection', icon: 'wrench', color: 'orange' },
  { id: 'daycareBag', icon: 'teddy-bear', color: 'pink' },
  { id: 'workBag', icon: 'briefcase', color: 'blue' },
  { id: 'morningRoutine', icon: 'weather-sunny', color: 'amber' },
  { id: 'closingProcedure', icon: 'store', color: 'slate' },
] as const

export const BUILT_IN_TEMPLATES: Template[] = TEMPLATE_APPEARANCES.map((appearance) => {
  const { groups, ...labels } = i18n.t(`templates.builtIn.${appearance.id}`, {
    returnObjects: true,
  })
  const rows = Object.entries<string[]>(groups).flatMap(([category, items]) =>
    items.map((item) => ({ category, item })),
  )
  return { ...appearance, ...labels, builtIn: true, rows }
})
