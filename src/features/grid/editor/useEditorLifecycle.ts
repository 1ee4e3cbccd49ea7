import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect } from 'react'
import { AppState, Keyboard, Platform } from 'react-native'
import { useAndroidBack } from '@/components/ui/useAndroidBack'
import { useGrid, useGridState } from '../state/useGrid'
import { commitCell } from './commitCell'
import { stopEditing } from './editorActions'

/** Saves typed text when the user leaves the screen or the app, or dismisses the keyboard. */
export function useEditorLifecycle(): void {
  const grid = useGrid()
  const isEditing = useGridState((state) => state.editor !== null)

  useAndroidBack(() => stopEditing(grid), isEditing)
  useFocusEffect(useCallback(() => () => stopEditing(grid), [grid]))

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => commitCell(grid))
    return () => subscription.remove()
  }, [grid])

  // Android's back button hides the keyboard without blurring the input.
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = Keyboard.addListener('keyboardDidHide', () => stopEditing(grid))
    return () => subscription.remove()
  }, [grid])
}
