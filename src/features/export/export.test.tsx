import { screen } from '@testing-library/react-native'
import { pressMenuItem, renderTable } from '../../../test/gridHelpers'
import {
  changeFieldText,
  pressButton,
  pressByRole,
  type TestServices,
} from '../../../test/renderApp'

let services: TestServices

beforeEach(async () => {
  services = (await renderTable(['Towel*', 'Shoes'], { name: 'Gym bag' })).services
})

describe('after renaming the columns to Room and Task', () => {
  beforeEach(async () => {
    await pressMenuItem('Rename columns')
    await changeFieldText('Category', 'Room')
    await changeFieldText('Item', 'Task')
    await pressButton('Save')
  })

  test('acceptance 7: the headers show the new labels', () => {
    expect(screen.getByRole('button', { name: 'Sort by Room' })).toHaveTextContent('Room')
    expect(screen.getByRole('button', { name: 'Sort by Task' })).toHaveTextContent('Task')
  })

  test('acceptance 7: a CSV export has the new labels in its header', async () => {
    await pressButton('Export')
    await pressButton('Share file')

    expect(services.files.sharedFiles[0]?.text).toMatch(/^\ufeffchecked,Room,Task\r\n/)
  })
})

test('acceptance 10: a Markdown export has each row and its check', async () => {
  await pressButton('Export')
  await pressByRole('radio', 'Markdown')
  await pressButton('Share file')

  expect(services.files.sharedFiles).toEqual([
    {
      name: 'Gym bag-2027-03-01.md',
      mimeType: 'text/markdown',
      text: '# Gym bag\n- [x] Towel\n- [ ] Shoes\n',
    },
  ])
})

test('previews the selected format', async () => {
  await pressButton('Export')
  await pressByRole('radio', 'Markdown')

  expect(screen.getByText('- [x] Towel')).toBeOnTheScreen()
})

test('copies CSV without the byte-order mark', async () => {
  await pressButton('Export')
  await pressButton('Copy')

  expect(services.files.copiedTexts).toEqual([
    'checked,Category,Item\r\ntrue,,Towel\r\nfalse,,Shoes\r\n',
  ])
})

test('prints the table', async () => {
  await pressButton('Export')
  await pressButton('Print')

  expect(services.files.printedDocuments).toEqual([expect.stringMatching(/✓.*Towel.*\n[^✓]*Shoes/)])
})

test('reports a file that cannot be written', async () => {
  services.files.failure = new Error('No space left on device')

  await pressButton('Export')
  await pressButton('Share file')

  expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen()
})
