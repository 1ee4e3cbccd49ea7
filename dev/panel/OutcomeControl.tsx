import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'

interface OutcomeControlProps<Value> {
  label: string
  values: readonly Value[]
  initialValue: Value
  onChange: (value: Value) => void
}

export function OutcomeControl<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: OutcomeControlProps<Value>): ReactNode {
  const [selectedValue, setSelectedValue] = useState(initialValue)
  return (
    <View className="gap-1">
      <Text variant="caption" className="px-1">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={values.map((value) => ({ value, label: value }))}
        value={selectedValue}
        onChange={(value) => {
          setSelectedValue(value)
          onChange(value)
        }}
      />
    </View>
  )
}
