import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { cn } from '@/lib/cn'
import { useSyncState } from './SyncProvider'
import type { SyncState } from './syncStore'

const SURFACE_CLASSES = {
  muted: 'border-border bg-card',
  primary: 'border-primary-tint bg-primary-tint',
  accent: 'border-accent-tint bg-accent-tint',
  destructive: 'border-destructive-tint bg-destructive-tint',
}

const VARIANTS = {
  synced: { icon: CircleCheck, tone: 'muted' },
  syncing: { icon: RefreshCw, tone: 'primary' },
  downloading: { icon: CloudDownload, tone: 'primary' },
  offline: { icon: CloudOff, tone: 'accent' },
  signedOut: { icon: CloudOff, tone: 'destructive' },
  failed: { icon: CircleAlert, tone: 'destructive' },
} as const

function getVariant({ status, errorCode }: SyncState): keyof typeof VARIANTS {
  if (status === 'syncing') return 'syncing'
  if (errorCode === null) return 'synced'
  if (errorCode === 'notDownloaded') return 'downloading'
  if (errorCode === 'offline') return 'offline'
  return errorCode === 'refused' ? 'signedOut' : 'failed'
}

/** A tap syncs or, after a failure, opens Settings, which explains it. */
export function SyncPill(): ReactNode {
  const { t } = useTranslation()
  const state = useSyncState()
  if (state.status === 'off') return null

  const variant = getVariant(state)
  const { icon, tone } = VARIANTS[variant]
  const hasFailed = state.status === 'error'
  const label = t(`sync.pill.${variant}`)
  const action = t(hasFailed ? 'sync.openSettings' : 'sync.syncNow')

  return (
    <Pressable
      role="button"
      aria-label={t('sync.pillLabel', { status: label, action })}
      className="min-h-11 justify-center active:opacity-60"
      onPress={hasFailed ? () => router.navigate('/settings') : state.requestSync}
    >
      <View
        className={cn(
          'min-h-[30px] flex-row items-center gap-1.5 rounded-full border px-2.5',
          SURFACE_CLASSES[tone],
        )}
      >
        <Icon icon={icon} size={15} tone={variant === 'synced' ? 'success' : tone} />
        <Text variant="caption" tone={tone} className="font-medium">
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
