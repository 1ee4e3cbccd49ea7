import { router } from 'expo-router'
import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { DetailScreen } from '@/components/ui/DetailScreen'
import { HelpCard } from './HelpCard'
import { HELP_PLATFORM } from './helpPlatform'
import { LockScreenScene, ShareScene, VoiceScene, WidgetScene } from './helpScenes'

export function HelpScreen(): ReactNode {
  const { t } = useTranslation()
  const help = t(`help.${HELP_PLATFORM}`, { returnObjects: true })

  return (
    <DetailScreen title={help.title}>
      <HelpCard {...help.widget} color="green" scene={<WidgetScene />} />
      {'lockScreen' in help && (
        <HelpCard {...help.lockScreen} color="purple" scene={<LockScreenScene />} />
      )}
      <HelpCard {...help.voice} color="blue" scene={<VoiceScene {...help.voiceExample} />} />
      <HelpCard {...help.share} color="orange" scene={<ShareScene />} />
      <Button
        variant="outline"
        icon={Inbox}
        label={t('help.chooseDefaultTable')}
        onPress={() => router.navigate('/default-table')}
      />
    </DetailScreen>
  )
}
