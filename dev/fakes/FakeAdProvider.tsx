import type { ReactElement } from 'react'
import type { AdProvider } from '@/platform/ads/AdProvider'

export class FakeAdProvider implements AdProvider {
  renderBanner(): ReactElement | null {
    return null
  }
}
