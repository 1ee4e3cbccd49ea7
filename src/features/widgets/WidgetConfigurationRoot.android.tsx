import { loadAsync as loadFonts } from 'expo-font'
import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { Linking } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { readSettings } from '@/db/settingsRepository'
import { listLiveTables } from '@/db/tableRepository'
import { FONT_SOURCES } from '@/design/fonts'
import { ThemeProvider } from '@/design/ThemeProvider'
import type { Settings } from '@/domain/settings'
import type { TableRecord } from '@/domain/table'
import { DatabaseErrorScreen } from '@/features/navigation/DatabaseErrorScreen'
import { APP_URL } from '@/platform/widgets/widgetIdentifiers'
import { readWidgetTableId, saveWidgetTableId } from '@/platform/widgets/widgetTableIds.android'
import { publishWidgets } from './publishWidgets'
import { WidgetConfigurationScreen } from './WidgetConfigurationScreen'
import type { WidgetContext } from './widgetContext'

interface Configuration {
  settings: Settings
  tables: TableRecord[]
  selectedTableId: string | null
}

interface WidgetConfigurationRootProps {
  context: WidgetContext
  widgetId: number
  onFinish: (result: 'ok' | 'cancel') => void
}

async function loadConfiguration(context: WidgetContext, widgetId: number): Promise<Configuration> {
  const [settings, tables, selectedTableId] = await Promise.all([
    readSettings(context.database),
    listLiveTables(context.database),
    readWidgetTableId(widgetId),
    loadFonts(FONT_SOURCES),
  ])
  return { settings, tables, selectedTableId }
}

/** The root of the activity that the launcher opens, outside the app's router and providers. */
export function WidgetConfigurationRoot({
  context,
  widgetId,
  onFinish,
}: WidgetConfigurationRootProps): ReactNode {
  const [configuration, setConfiguration] = useState<Configuration>()
  const [loadError, setLoadError] = useState<Error>()
  const [hasSaveFailed, setHasSaveFailed] = useState(false)

  const startLoading = useCallback(() => {
    loadConfiguration(context, widgetId).then(setConfiguration, setLoadError)
  }, [context, widgetId])

  useEffect(startLoading, [startLoading])

  async function selectTable(tableId: string): Promise<void> {
    await saveWidgetTableId(widgetId, tableId)
    await publishWidgets(context)
    onFinish('ok')
  }

  async function openNewTable(): Promise<void> {
    await Linking.openURL(`${APP_URL}new-table`)
    onFinish('cancel')
  }

  if (!configuration && !loadError) return null
  return (
    <SafeAreaProvider>
      <ThemeProvider appearance={configuration?.settings.appearance ?? 'system'}>
        {configuration ? (
          <WidgetConfigurationScreen
            tables={configuration.tables}
            selectedTableId={configuration.selectedTableId}
            hasSaveFailed={hasSaveFailed}
            onSelect={(tableId) => void selectTable(tableId).catch(() => setHasSaveFailed(true))}
            onCreateTable={() => void openNewTable()}
            onCancel={() => onFinish('cancel')}
          />
        ) : (
          loadError && <DatabaseErrorScreen error={loadError} onRetry={startLoading} />
        )}
      </ThemeProvider>
    </SafeAreaProvider>
  )
}
