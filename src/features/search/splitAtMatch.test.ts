import { splitAtMatch } from './splitAtMatch'

test('splits text around the match', () => {
  expect(splitAtMatch('Phone charger, blue', 'CHARGER', 30)).toEqual({
    prefix: 'Phone ',
    match: 'charger',
    suffix: ', blue',
  })
})

test('shortens a prefix that would hide the match', () => {
  expect(splitAtMatch('Top drawer of the desk: charger', 'charger', 18)?.prefix).toBe('…desk: ')
})

test('keeps surrogate pairs whole in a shortened prefix', () => {
  expect(splitAtMatch('🥛🥛🥛🥛🥛milk', 'milk', 9)?.prefix).toBe('…🥛🥛🥛')
})

test('returns null without a match', () => {
  expect(splitAtMatch('Milk', 'charger', 30)).toBeNull()
})
