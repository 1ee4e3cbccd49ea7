import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { useSnackbarStore } from './snackbarStore'

function addBottomOffset(height: number): void {
  useSnackbarStore.setState((state) => ({ bottomOffset: state.bottomOffset + height }))
}

/**
 * Raises the snackbar by `height` while the calling screen is focused. Offsets add up. `height`
 * excludes the keyboard and the system bar, which the snackbar avoids by itself.
 */
export function useSnackbarOffset(height: number): void {
  useFocusEffect(
    useCallback(() => {
      addBottomOffset(height)
      return () => addBottomOffset(-height)
    }, [height]),
  )
}
