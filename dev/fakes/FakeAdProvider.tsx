import { useEffect, type ReactElement, type ReactNode } from 'react'
import type { AdProvider } from '@/platform/ads/AdProvider'
import { HouseBanner } from '@/platform/ads/HouseBanner'

export const AD_OUTCOMES = ['loaded', 'failed', 'empty'] as const

type AdOutcome = (typeof AD_OUTCOMES)[number]

/** Has a banner's size and reports a load error, as an ad network's view does when offline. */
function FailingBanner({ onLoadError }: { onLoadError: () => void }): ReactNode {
  useEffect(onLoadError, [onLoadError])
  return <HouseBanner />
}

export class FakeAdProvider implements AdProvider {
  outcome: AdOutcome = 'loaded'

  /** Applies to the next banner, which the Tables screen requests when it gains focus. */
  setOutcome(outcome: AdOutcome): void {
    this.outcome = outcome
  }

  renderBanner(onLoadError: () => void): ReactElement | null {
    if (this.outcome === 'empty') return null
    return this.outcome === 'failed' ? <FailingBanner onLoadError={onLoadError} /> : <HouseBanner />
  }
}
