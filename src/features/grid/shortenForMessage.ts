import { truncateText } from '@/domain/text'

const MAX_QUOTED_LENGTH = 40

/** Shortens a cell's text for quoting in a message. */
export function shortenForMessage(text: string): string {
  const shortText = truncateText(text, MAX_QUOTED_LENGTH)
  return shortText === text ? text : `${shortText.trimEnd()}…`
}
