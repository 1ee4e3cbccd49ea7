import { findDirectoryName } from './findDirectoryName'

test.each([
  ['primary%3ADocuments%2FRetick', 'Documents/Retick'],
  ['1A2B-3C4D%3AListes%20d%C3%A9j%C3%A0/', 'Listes déjà'],
  ['acc%3D1%3Bdoc%3Dencoded%3DaGk', null],
])('the tree id %s has the name %s', (treeId, expected) => {
  expect(findDirectoryName(`content://com.example.documents/tree/${treeId}`)).toBe(expected)
})
