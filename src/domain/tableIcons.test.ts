import { getTableIcon, TABLE_ICONS } from './tableIcons'

test('returns the glyph and the SF Symbol of an icon', () => {
  expect(getTableIcon('cart')).toEqual({ name: 'cart', codePoint: 0xf0110, sfSymbol: 'cart.fill' })
})

test.each(['unicorn', '', '__proto__'])(
  'returns the default icon for the unknown name "%s"',
  (name) => {
    expect(getTableIcon(name).name).toBe('format-list-checks')
  },
)

test('offers 60 different glyphs', () => {
  expect(new Set(TABLE_ICONS.map((icon) => icon.codePoint)).size).toBe(60)
})
