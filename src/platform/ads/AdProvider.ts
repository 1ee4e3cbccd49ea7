import type { ReactElement } from 'react'

export interface AdProvider {
  /**
   * Returns the banner view, which sets its own height, or null when there is no ad.
   * The view calls `onLoadError` when its ad fails to load.
   */
  renderBanner(onLoadError: () => void): ReactElement | null
}
