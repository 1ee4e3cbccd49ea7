import type { Page } from '@playwright/test'
import { navigateTo } from '../appPage'
import type { ScreenState } from './ScreenState'
import { longPressByRole, tapButtons } from './steps'

async function saveTemplate(page: Page) {
  await longPressByRole(page, 'button', /^Lisbon trip/)
  await tapButtons(page, 'Save as template', 'View')
  await navigateTo(page, '/templates')
}

export const templates: ScreenState[] = [
  {
    name: 'none-saved',
    expectedText: 'No saved templates',
    runSteps: (page) => navigateTo(page, '/templates'),
  },
  { name: 'saved', expectedText: '11 rows', runSteps: saveTemplate },
  {
    name: 'delete',
    expectedText: 'Delete “Lisbon trip”?',
    async runSteps(page) {
      await saveTemplate(page)
      await tapButtons(page, 'More actions for Lisbon trip', 'Delete template')
    },
  },
  {
    name: 'preview',
    expectedText: 'Use this template',
    async runSteps(page) {
      await navigateTo(page, '/templates')
      await tapButtons(page, /^Travel packing/)
    },
  },
  {
    name: 'not-found',
    expectedText: 'Template not found',
    runSteps: (page) => navigateTo(page, '/template/deleted'),
  },
]
