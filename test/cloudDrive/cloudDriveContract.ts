import type { CloudDrive, DriveProvider } from '@/platform/cloudDrive/CloudDrive'

/** A provider, and control over the world outside the app. */
interface DriveHarness {
  provider: DriveProvider
  /** Creates or replaces a file, as another device would. */
  storeRemoteFile(fileName: string, text: string): void
  /** Replaces the next written content with `text` before the app's next call. */
  replaceNextWrite(text: string): void
  revokeAccess(): void
  failTransfers(): void
}

/** Declares the tests that every `CloudDrive` implementation passes. */
export function testCloudDriveContract(createHarness: () => DriveHarness): void {
  let harness: DriveHarness
  let drive: CloudDrive

  async function readAllFiles(): Promise<string[]> {
    const files = await drive.listFiles()
    return Promise.all(files.map((file) => drive.readFile(file.id)))
  }

  beforeEach(async () => {
    harness = createHarness()
    drive = harness.provider.openDrive(await harness.provider.requestAccess(null))
  })

  test('a new drive lists no files', async () => {
    expect(await drive.listFiles()).toEqual([])
  })

  test('a written file is listed with the returned id and version', async () => {
    const file = await drive.writeFile('a.json', 'text')

    expect(await drive.listFiles()).toEqual([{ id: file.id, version: file.version }])
  })

  test('text outside ASCII reads back unchanged', async () => {
    const file = await drive.writeFile('a.json', 'Crème 牛乳 حليب 🥛')

    expect(await drive.readFile(file.id)).toBe('Crème 牛乳 حليب 🥛')
  })

  test.each(['short', 'a text longer than the first'])(
    '"%s" replaces all content',
    async (text) => {
      const file = await drive.writeFile('a.json', 'the first text')

      await drive.writeFile('a.json', text, file.id)

      expect(await readAllFiles()).toEqual([text])
    },
  )

  test('a write to a conflict copy replaces that copy', async () => {
    harness.storeRemoteFile('a (1).json', 'old')
    const [copy] = await drive.listFiles()

    await drive.writeFile('a.json', 'new', copy.id)

    expect(await readAllFiles()).toEqual(['new'])
  })

  test('an unchanged file has a version', async () => {
    const file = await drive.writeFile('a.json', 'text')

    expect(file.version).toEqual(expect.any(String))
  })

  test('the version changes when another device writes as many bytes', async () => {
    const writtenFile = await drive.writeFile('a.json', 'ours')

    harness.storeRemoteFile('a.json', 'hers')

    const [listedFile] = await drive.listFiles()
    expect(listedFile.version).not.toBe(writtenFile.version)
  })

  test('the returned version is never that of a concurrent write', async () => {
    const { id } = await drive.writeFile('a.json', 'base')
    harness.replaceNextWrite('hers')

    const writtenFile = await drive.writeFile('a.json', 'ours', id)

    const [listedFile] = await drive.listFiles()
    const expectedText = listedFile.version === writtenFile.version ? 'ours' : 'hers'
    expect(await readAllFiles()).toEqual([expectedText])
  })

  test('removeFile removes only that file', async () => {
    const file = await drive.writeFile('a.json', 'first')
    await drive.writeFile('b.json', 'second')

    await drive.removeFile(file.id)

    expect(await readAllFiles()).toEqual(['second'])
  })

  test('removing a missing file succeeds', async () => {
    const file = await drive.writeFile('a.json', 'text')
    await drive.removeFile(file.id)

    await expect(drive.removeFile(file.id)).resolves.toBeUndefined()
  })

  test('reading a missing file rejects as unreachable', async () => {
    const file = await drive.writeFile('a.json', 'text')
    await drive.removeFile(file.id)

    await expect(drive.readFile(file.id)).rejects.toMatchObject({ code: 'unreachable' })
  })

  const operations = {
    requestAccess: () => harness.provider.requestAccess(null),
    listFiles: () => drive.listFiles(),
    readFile: (fileId: string) => drive.readFile(fileId),
    writeFile: (fileId: string) => drive.writeFile('a.json', 'new', fileId),
    removeFile: (fileId: string) => drive.removeFile(fileId),
  }

  test.each(Object.entries(operations))('%s rejects as refused without access', async (_, run) => {
    const file = await drive.writeFile('a.json', 'text')

    harness.revokeAccess()

    await expect(run(file.id)).rejects.toMatchObject({ code: 'refused' })
  })

  test.each(['readFile', 'writeFile'] as const)(
    '%s rejects with a code that allows a retry when the transfer fails',
    async (operationName) => {
      const file = await drive.writeFile('a.json', 'text')

      harness.failTransfers()

      await expect(operations[operationName](file.id)).rejects.toMatchObject({
        code: expect.stringMatching(/^(unreachable|notDownloaded)$/),
      })
    },
  )
}
