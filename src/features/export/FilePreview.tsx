import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { removeByteOrderMark } from '@/domain/formats/normalizeText'
import type { TextFile } from '@/platform/files/FileService'

export const PREVIEW_LINE_COUNT = 5

/** Shows the name and first lines of `file`, at the same height for every file. */
export function FilePreview({ file }: { file: TextFile }): ReactNode {
  const lines = removeByteOrderMark(file.text).split(/\r?\n/, PREVIEW_LINE_COUNT)
  return (
    <View accessible className="rounded-2xl border border-border bg-background">
      <View className="border-b border-border px-3.5 py-2.5">
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
      </View>
      <View className="px-3.5 py-3">
        {Array.from({ length: PREVIEW_LINE_COUNT }, (_, index) => (
          <Text key={index} variant="code" numberOfLines={1}>
            {/* No-break spaces keep the indentation, and the height of an empty line. */}
            {(lines[index] || ' ').replaceAll(' ', '\u00a0')}
          </Text>
        ))}
      </View>
    </View>
  )
}
