import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Section } from '@/components/ui/Section'
import { createRowRecord } from '@/domain/row'
import { parseSyncFile, serializeSyncFile } from '@/domain/syncFile'
import type { CommandContext } from '@/features/app/commandContext'
import { useServices } from '@/features/app/services'
import type { FakeCloudDrive } from '../../test/FakeCloudDrive'
import type { Fakes } from '../fakes/createFakes'
import { ButtonRow } from './ButtonRow'
import { OutcomeControl } from './OutcomeControl'

const SLOW_DELAY_MS = 1_500

type FileAction = (drive: FakeCloudDrive, fileName: string, context: CommandContext) => void

const addRemoteRow: FileAction = (drive, fileName, { clock, generateId }) => {
  const parsed = parseSyncFile(drive.getText(fileName))
  if (parsed.kind !== 'valid') return
  const { table, rows } = parsed.content
  const values = { item: 'From another device', category: '', position: 0, checkedLocalTime: null }
  const row = createRowRecord(generateId(), values, clock.getTime().timestamp)
  drive.setText(fileName, serializeSyncFile({ table, rows: [...rows, row] }))
}

const FILE_ACTIONS: Record<string, FileAction> = {
  'Add a row': addRemoteRow,
  Truncate: (drive, fileName) => drive.setText(fileName, drive.getText(fileName).slice(0, 200)),
  'Newer version': (drive, fileName) =>
    drive.setText(fileName, drive.getText(fileName).replace('"version":1', '"version":2')),
  'Toggle downloaded': ({ placeholderNames }, fileName) => {
    if (!placeholderNames.delete(fileName)) placeholderNames.add(fileName)
  },
  'Empty directory': (drive) => drive.removeAllFiles(),
}

export function DrivePanel({
  driveProvider,
  network,
}: Pick<Fakes, 'driveProvider' | 'network'>): ReactNode {
  const services = useServices()
  const { drive } = driveProvider

  function applyToFirstFile(action: FileAction): void {
    const [fileName] = drive.getFileNames()
    if (fileName) action(drive, fileName, services)
  }

  return (
    <Section
      title="Cloud drive"
      footnote="The buttons change the first file on the drive. The next sync shows the result."
    >
      <View className="gap-3">
        <OutcomeControl
          label="Drive"
          values={['online', 'offline', 'refuse']}
          initialValue={drive.mode}
          onChange={(mode) => Object.assign(drive, { mode })}
        />
        <OutcomeControl
          label="Drive speed"
          values={['fast', 'slow']}
          initialValue={drive.delayMs > 0 ? 'slow' : 'fast'}
          onChange={(speed) =>
            Object.assign(drive, { delayMs: speed === 'slow' ? SLOW_DELAY_MS : 0 })
          }
        />
        <OutcomeControl
          label="Drive kind when sync next turns on"
          values={['iCloud', 'directory']}
          initialValue={driveProvider.kind}
          onChange={(kind) => Object.assign(driveProvider, { kind })}
        />
        <OutcomeControl
          label="Network"
          values={['connected', 'disconnected']}
          initialValue={network.hasConnection ? 'connected' : 'disconnected'}
          onChange={(state) => network.setConnected(state === 'connected')}
        />
        <ButtonRow
          buttons={Object.entries(FILE_ACTIONS).map(([label, action]) => ({
            label,
            onPress: () => applyToFirstFile(action),
          }))}
        />
      </View>
    </Section>
  )
}
