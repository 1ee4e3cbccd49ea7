import { registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { seedDailyTable } from '../../../test/seedDailyTable'
import { registerResetTask } from './registerResetTask'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}))

/** Registers the task on a device whose reset is due. */
async function registerDueTask() {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  bag.context.clock.setLocalTime('2027-03-02T05:20')
  await registerResetTask(bag.context)
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall
  return { ...bag, taskName, runTask }
}

test('registers the task that it defines', async () => {
  const { taskName } = await registerDueTask()

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 })
})

test('the task records a due reset', async () => {
  const { runTask, readHistory } = await registerDueTask()

  await runTask()

  expect(await readHistory()).toEqual(['Reset 1 check'])
})

test('the task publishes the widgets', async () => {
  const { runTask, context } = await registerDueTask()

  await runTask()

  expect(await context.widgetHost.readTables()).toMatchObject([{ name: 'Bag' }])
})

test.each([
  ['success', false],
  ['failed', true],
])('the task returns "%s" when isDiskFull is %s', async (expected, isDiskFull) => {
  const { runTask, context } = await registerDueTask()
  jest.spyOn(console, 'warn').mockImplementation()
  context.connection.isDiskFull = isDiskFull

  expect(await runTask()).toBe(expected)
})
