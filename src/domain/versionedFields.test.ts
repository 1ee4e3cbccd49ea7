import { mergeFields, writeFields } from './versionedFields'

test.each([
  ['ahead of', 2000, 2000],
  ['equal to', 1000, 1001],
  ['behind', 500, 1001],
])('a write increases the timestamp when the clock is %s it', (_title, now, expectedTimestamp) => {
  const record = { item: 'Pear', itemTimestamp: 1000 }

  expect(writeFields(['item'], record, { item: 'Apple' }, now)).toEqual({
    item: 'Apple',
    itemTimestamp: expectedTimestamp,
  })
})

test.each([
  [10, 9],
  [-1, -2],
  [0, null],
  ['Pear', 'Apple'],
])('at equal timestamps, %j wins over %j', (greaterValue, lesserValue) => {
  const local = { value: lesserValue, valueTimestamp: 1000 }
  const remote = { value: greaterValue, valueTimestamp: 1000 }

  expect(mergeFields(['value'], local, remote).value).toBe(greaterValue)
})
