import { getCopyName } from './getCopyName'

test('appends a suffix', () => {
  expect(getCopyName('Gym bag')).toBe('Gym bag copy')
})

test('shortens a name at the length limit to keep the suffix', () => {
  expect(getCopyName('🎒'.repeat(60))).toBe(`${'🎒'.repeat(55)} copy`)
})
