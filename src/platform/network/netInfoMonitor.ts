import NetInfo from '@react-native-community/netinfo'
import type { NetworkMonitor } from './NetworkMonitor'

export function createNetInfoMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server. Retick contacts no server of its own choosing.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    async isConnected() {
      const state = await NetInfo.fetch()
      return state.isConnected !== false
    },
    subscribeToConnection(listener) {
      return NetInfo.addEventListener((state) => {
        if (state.isConnected) listener()
      })
    },
  }
}
