import { refreshTables } from '@/features/reset/refreshTables'
import { syncTables } from '@/features/sync/syncCommands'
import { CloudDriveError } from '@/platform/cloudDrive/CloudDrive'
import type { FakeCloudDrive } from '../FakeCloudDrive'
import {
  createSyncDevice,
  createSyncedDevices,
  readDocuments,
  syncDevices,
  type SyncDevice,
} from './syncDevice'
import { chooseItem, USER_ACTIONS } from './userActions'
import { WriteLog } from './WriteLog'

interface Step {
  type: keyof typeof STEPS
  deviceIndex: number
  actionName: string
  choice: number
}

const DAY_MINUTES = 24 * 60
const TIME_ZONES = ['America/New_York', 'America/Los_Angeles', 'Europe/Berlin', 'Asia/Tokyo']

/** Three devices on one drive, with a log of what their users wrote. */
export class SyncSimulation {
  readonly log = new WriteLog()
  /** Every file that the drive has held. */
  readonly pastFiles: { name: string; text: string }[] = []
  drive: FakeCloudDrive
  devices: SyncDevice[]
  private actionCount = 0

  async createDevices() {
    const { drive, deviceA, deviceB } = await createSyncedDevices(['x*', 'y', 'z'])
    this.drive = drive
    this.devices = [deviceA, deviceB, await createSyncDevice('c', drive)]
    await syncDevices(this.devices[2])
    this.log.logAction([], await readDocuments(deviceA), deviceA.clock.getTime().timestamp)
  }

  async runStep(step: Step) {
    await STEPS[step.type](this, this.devices[step.deviceIndex], step)
    this.drive.beforeOperation = null
  }

  async runAction(device: SyncDevice, { actionName, choice }: Step) {
    const before = await readDocuments(device)
    await USER_ACTIONS[actionName](device, { choice, text: `text ${++this.actionCount}` })
    this.log.logAction(before, await readDocuments(device), device.clock.getTime().timestamp)
  }

  async syncDevice(device: SyncDevice) {
    const result = await syncTables(device)
    // Any unexpected exception is reported with this code too.
    if (!device.connection.isDiskFull) expect(result).not.toBe('localWriteFailed')
    this.log.logSync(device.clock.getTime().timestamp)
    for (const name of this.drive.getFileNames()) {
      this.pastFiles.push({ name, text: this.drive.getText(name) })
    }
  }

  /** Ends the faults, sets all clocks alike and lets each device sync three times. */
  async settleDevices() {
    this.drive.placeholderNames.clear()
    const timestamp = Math.max(...this.devices.map(({ clock }) => clock.getTime().timestamp))
    for (const { clock } of this.devices) clock.setTimestamp(timestamp)
    for (const device of [...this.devices, ...this.devices, ...this.devices]) {
      await this.syncDevice(device)
    }
  }

  advanceClocks(minuteCount: number) {
    for (const { clock } of this.devices) clock.advanceMinutes(minuteCount)
  }

  closeDatabases() {
    for (const { connection } of this.devices) connection.close()
  }
}

type StepRunner = (simulation: SyncSimulation, device: SyncDevice, step: Step) => unknown

/** Runs `interrupt` before one of the drive operations of a sync. */
function createInterruptedSync(interrupt: StepRunner): StepRunner {
  return (simulation, device, step) => {
    let operationIndex = 0
    simulation.drive.beforeOperation = async () => {
      if (operationIndex++ === step.choice % 4) await interrupt(simulation, device, step)
    }
    return simulation.syncDevice(device)
  }
}

/** Applies `damageDrive` with the name and text of a file that the drive has held. */
function createDriveFault(
  damageDrive: (drive: FakeCloudDrive, name: string, text: string, choice: number) => unknown,
): StepRunner {
  return ({ drive, pastFiles }, _device, { choice }) => {
    const file = chooseItem(pastFiles, choice)
    if (file) damageDrive(drive, file.name, file.text, choice)
  }
}

export const STEPS = {
  userAction: (simulation, device, step) => simulation.runAction(device, step),
  sync: (simulation, device) => simulation.syncDevice(device),
  concurrentSync: (simulation) =>
    Promise.all(simulation.devices.map((device) => simulation.syncDevice(device))),
  actionDuringSync: createInterruptedSync((simulation, device, step) =>
    simulation.runAction(device, step),
  ),
  failureDuringSync: createInterruptedSync(() => {
    throw new CloudDriveError('unreachable')
  }),
  syncOnFullDisk: async (simulation, device) => {
    device.connection.isDiskFull = true
    await simulation.syncDevice(device)
    device.connection.isDiskFull = false
  },
  recordResets: (_simulation, device) => refreshTables(device),
  advanceHours: (simulation, _device, { choice }) => simulation.advanceClocks(choice * 2),
  advanceDays: (simulation, _device, { choice }) =>
    simulation.advanceClocks((choice % 40) * DAY_MINUTES),
  skewClock: (_simulation, { clock }, { choice }) => clock.advanceMinutes((choice - 500) * 4),
  changeTimeZone: (_simulation, { clock }, { choice }) =>
    clock.setTimeZone(chooseItem(TIME_ZONES, choice)),
  emptyDirectory: ({ drive }) => drive.removeAllFiles(),
  revertFile: createDriveFault((drive, name, text) => drive.setText(name, text)),
  truncateFile: createDriveFault((drive, name, text, choice) =>
    drive.setText(name, text.slice(0, choice % 100)),
  ),
  addConflictCopy: createDriveFault((drive, name, text) =>
    drive.setText(name.replace('.json', ' (1).json'), text),
  ),
  evictFile: createDriveFault((drive, name) => drive.placeholderNames.add(name)),
  finishDownloads: ({ drive }) => drive.placeholderNames.clear(),
} satisfies Record<string, StepRunner>
