import { nameSchema } from './nameSchema'

test.each([
  ['surrounding spaces', '  Gym bag ', 'Gym bag'],
  ['a pasted line break', 'Gym\r\nbag', 'Gym bag'],
  ['60 emoji', '🎒'.repeat(60), '🎒'.repeat(60)],
])('accepts a name with %s', (_description, input, expected) => {
  expect(nameSchema.parse(input)).toBe(expected)
})

test.each([
  ['no text', '', 'Name required'],
  ['only whitespace', ' \t\u3000', 'Name required'],
  ['61 characters', 'a'.repeat(61), 'Use 60 characters or fewer'],
])('rejects a name with %s', (_description, input, expected) => {
  expect(nameSchema.safeParse(input).error?.issues.map((issue) => issue.message)).toEqual([
    expected,
  ])
})
