import type { AdProvider } from './AdProvider'
import { HouseBanner } from './HouseBanner'

/** Shows Retick's own banner, which makes no network request and cannot fail to load. */
export const houseAdProvider: AdProvider = {
  renderBanner: () => <HouseBanner />,
}
