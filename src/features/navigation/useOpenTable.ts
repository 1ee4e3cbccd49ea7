import { router } from 'expo-router'
import { useCallback } from 'react'
import { useIsWideLayout } from '@/design/layout'

interface OpenTableOptions {
  /** The row to scroll to and mark. */
  rowId?: string
  focus?: 'first'
  /** Closes the current screen, such as a submitted form, so that Back skips it. */
  replace?: boolean
}

export function useOpenTable(): (tableId: string, options?: OpenTableOptions) => void {
  const isWideLayout = useIsWideLayout()
  return useCallback(
    (tableId, { replace = false, ...params } = {}) => {
      const href = { pathname: '/table/[tableId]', params: { tableId, ...params } }
      // Beside the sidebar, the table replaces the open one and closes the screens above it.
      if (isWideLayout && router.canDismiss()) router.dismissTo(href)
      else if (replace) router.replace(href)
      else router.navigate(href)
    },
    [isWideLayout],
  )
}
