import CircleX from 'lucide-react-native/icons/circle-x'
import Search from 'lucide-react-native/icons/search'
import { useRef, type ComponentRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type TextInput } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'
import { MAX_CELL_LENGTHS } from '@/domain/limits'
import { navigateBack } from '@/lib/navigateBack'

interface SearchFieldProps {
  query: string
  onChangeQuery: (query: string) => void
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null)

  function clearQuery(): void {
    onChangeQuery('')
    inputRef.current?.focus()
  }

  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
      <View className="flex-1">
        <TextField
          ref={inputRef}
          autoFocus
          isLabelHidden
          role="searchbox"
          label={t('tables.search')}
          placeholder={t('tables.search')}
          value={query}
          onChangeText={onChangeQuery}
          maxLength={MAX_CELL_LENGTHS.item}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          className="px-2"
          leading={<Icon icon={Search} tone="muted" />}
          trailing={
            query !== '' && (
              <IconButton
                icon={CircleX}
                iconSize={20}
                tone="muted"
                label={t('search.clear')}
                onPress={clearQuery}
              />
            )
          }
        />
      </View>
      <Button
        variant="text"
        label={t('common.cancel')}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        onPress={navigateBack}
      />
    </View>
  )
}
