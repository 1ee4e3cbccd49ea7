import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { getLocalDate, toCalendarDay, type LocalDate, type LocalTime } from '@/domain/localTime'
import { i18n } from '@/i18n'
import type { DateFormatter } from '@/lib/dateFormatter'
import type { HistoryItem } from './historyQueries'

const DAYS_PER_YEAR = 365

type HistoryCell =
  | { type: 'day'; date: LocalDate }
  | { type: 'item'; item: HistoryItem; indexInDay: number; dayItemCount: number }

function compareNewestFirst(first: HistoryItem, second: HistoryItem): number {
  if (first.localTime === second.localTime) return second.createdAt - first.createdAt
  return first.localTime < second.localTime ? 1 : -1
}

/** Returns `items` newest first, with a heading before each day. */
export function toHistoryCells(items: readonly HistoryItem[]): HistoryCell[] {
  const itemsByDate = new Map<LocalDate, HistoryItem[]>()
  for (const item of [...items].sort(compareNewestFirst)) {
    const date = getLocalDate(item.localTime)
    const dayItems = itemsByDate.get(date) ?? []
    dayItems.push(item)
    itemsByDate.set(date, dayItems)
  }
  return [...itemsByDate].flatMap(([date, dayItems]): HistoryCell[] => [
    { type: 'day', date },
    ...dayItems.map((item, indexInDay): HistoryCell => ({
      type: 'item',
      item,
      indexInDay,
      dayItemCount: dayItems.length,
    })),
  ])
}

export function formatDayHeading(
  date: LocalDate,
  localTime: LocalTime,
  formatter: DateFormatter,
): string {
  const ageInDays = differenceInCalendarDays(toCalendarDay(localTime), toCalendarDay(date))
  if (ageInDays === 0) return i18n.t('history.today')
  if (ageInDays === 1) return i18n.t('history.yesterday')
  const isYearAmbiguous = Math.abs(ageInDays) >= DAYS_PER_YEAR
  return formatter.formatDate(date, isYearAmbiguous ? 'shortWithYear' : 'longWithWeekday')
}
