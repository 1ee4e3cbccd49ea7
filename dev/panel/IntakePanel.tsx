import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Section } from '@/components/ui/Section'
import { TextField } from '@/components/ui/TextField'
import type { DevServices } from '../createDevServices'
import { simulateSiriRequest } from '../fakes/simulateSiriRequest'
import { ButtonRow } from './ButtonRow'

const SAMPLE_TEXT = [
  'Dairy\tMilk',
  '[x] Dairy\tParmesan',
  'Pantry\tArborio rice',
  'Produce\t2 shallots',
  '- White wine',
  '- Vegetable stock',
  '- Butter',
].join('\n')

function createLines(lineCount: number): string {
  return Array.from({ length: lineCount }, (_, index) => `Item ${index + 1}`).join('\n')
}

interface IntakePanelProps {
  services: DevServices
  /** Called before a request opens a screen, which the panel would cover. */
  onClose: () => void
}

export function IntakePanel({ services, onClose }: IntakePanelProps): ReactNode {
  const [sharedText, setSharedText] = useState(SAMPLE_TEXT)
  const [text, setText] = useState('Milk')
  const [tableName, setTableName] = useState('Groceries')
  const [reply, setReply] = useState<string>()

  function sendShare(content: string): void {
    onClose()
    services.shareReceiver.shareText(content)
  }

  function sendSiriRequest(): void {
    void simulateSiriRequest(services, { tableName, text }).then(setReply)
  }

  function openAssistantLink(): void {
    onClose()
    router.navigate({ pathname: '/add-row', params: { table: tableName, text } })
  }

  return (
    <>
      <Section title="Share">
        <TextField
          multiline
          isLabelHidden
          label="Text to share"
          value={sharedText}
          onChangeText={setSharedText}
          className="h-24"
        />
        <ButtonRow
          buttons={[
            { label: 'Share', onPress: () => sendShare(sharedText) },
            { label: '100,000 lines', onPress: () => sendShare(createLines(100_000)) },
            { label: '5 MB line', onPress: () => sendShare('word '.repeat(1_000_000)) },
          ]}
        />
      </Section>
      <Section title="Voice" footnote={reply && `Siri: “${reply}”`}>
        <View className="gap-2">
          <TextField
            isLabelHidden
            label="Spoken item"
            placeholder="Item"
            value={text}
            onChangeText={setText}
          />
          <TextField
            isLabelHidden
            label="Spoken table name"
            placeholder="Default table"
            value={tableName}
            onChangeText={setTableName}
          />
        </View>
        <ButtonRow
          buttons={[
            { label: 'Ask Siri', onPress: sendSiriRequest },
            { label: 'Ask the Android assistant', onPress: openAssistantLink },
          ]}
        />
      </Section>
    </>
  )
}
