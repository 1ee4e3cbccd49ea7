import { MAX_ROW_COUNT } from '@/domain/limits'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import { createTable, insertTable, type NewTable } from '@/features/tables/tableCommands'
import { parseRowNotation } from '../../test/tableHelpers'

const SAMPLE_TABLES: NewTable[] = [
  {
    name: 'Daycare bag',
    icon: 'teddy-bear',
    color: 'pink',
    schedule: { mode: 'daily', time: '05:00', weekdays: [1], monthDay: 1 },
    rows: [
      'Clothes/Spare outfit*',
      'Clothes/Sun hat*',
      'Clothes/Rain boots',
      'Meals/Water bottle*',
      'Meals/Lunch box*',
      'Meals/Two bibs and a spoon, labeled with her name',
      'Care/5 diapers*',
      'Care/Wet wipes',
      'Nap/Blanket',
    ].map(parseRowNotation),
  },
  {
    name: 'Groceries',
    icon: 'cart',
    color: 'green',
    rows: [
      'Produce/Bananas',
      'Produce/Baby spinach*',
      'Bakery/Sourdough',
      'Dairy/Eggs',
      'Dairy/Greek yogurt',
    ].map(parseRowNotation),
  },
  {
    name: 'Van inspection',
    icon: 'wrench',
    color: 'orange',
    categoryLabel: 'Area',
    itemLabel: 'Check',
    schedule: { mode: 'weekly', time: '06:00', weekdays: [1], monthDay: 1 },
    rows: [
      'Cab/Horn and wipers*',
      'Cab/Seat belts*',
      'Engine/Oil level*',
      'Engine/Coolant level',
      'Engine/Washer fluid',
      'Safety/Fire extinguisher in date*',
      'Safety/First aid kit sealed',
      'Tires/Pressure, spare included',
      'Tires/Tread depth',
    ].map(parseRowNotation),
  },
  {
    name: 'Gym bag',
    icon: 'dumbbell',
    color: 'blue',
    schedule: { mode: 'weekly', time: '21:00', weekdays: [1, 2, 3, 4, 5], monthDay: 1 },
    rows: [
      'Clothes/Shoes*',
      'Clothes/Shorts*',
      'Shower/Towel*',
      'Shower/Shampoo*',
      'Gear/Padlock*',
      'Gear/Watch charger*',
    ].map(parseRowNotation),
  },
  {
    name: 'Lisbon trip',
    icon: 'bag-suitcase',
    color: 'purple',
    rows: [
      'Documents/Passport',
      'Tech/Phone charger',
      'Tech/Camera battery charger*',
      'Tech/Plug adapter',
      'Documents/Boarding passes*',
      'Clothes/Walking shoes*',
      'Clothes/Rain jacket',
      'Clothes/Swimsuit',
      'Toiletries/Sunscreen*',
      'Toiletries/Toothbrush',
      'Other/Café guide',
    ].map(parseRowNotation),
  },
]

export function loadSampleTables(context: CommandContext): Promise<void> {
  return runCommand(context, async (scope) => {
    for (const table of SAMPLE_TABLES) await insertTable(scope, table)
  })
}

/** Creates a table at the row limit and returns its id. */
export function loadLargeTable(context: CommandContext): Promise<string> {
  const rows = Array.from({ length: MAX_ROW_COUNT }, (_, index) => ({
    checked: index % 3 === 0,
    category: `Aisle ${(index % 12) + 1}`,
    item: `Part ${index + 1}`,
  }))
  return createTable(context, { name: 'Stockroom', color: 'slate', rows })
}
