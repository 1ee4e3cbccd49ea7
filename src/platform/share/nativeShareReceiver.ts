import * as Linking from 'expo-linking'
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent'
import { Platform } from 'react-native'
import * as z from 'zod/mini'
import { isShareExtensionUrl } from './isShareExtensionUrl'
import type { ShareReceiver } from './ShareReceiver'

const sharePayloadSchema = z.object({
  text: z.nullish(z.string()),
  weburls: z.nullish(z.array(z.object({ url: z.string() }))),
})

/** `payload` is a JSON string on iOS and an object on Android. */
function getSharedText(payload: unknown): string {
  const value: unknown = typeof payload === 'string' ? JSON.parse(payload) : payload
  const share = sharePayloadSchema.safeParse(value).data
  return share?.text ?? share?.weburls?.map(({ url }) => url).join('\n') ?? ''
}

function requestExtensionShare(url: string | null): void {
  if (url !== null && isShareExtensionUrl(url)) ShareIntentModule?.getShareIntent(url)
}

/**
 * Uses the library's module, not its `useShareIntent` hook: the hook scans the text for links with
 * a regular expression that blocks for seconds on a long line.
 */
export const nativeShareReceiver: ShareReceiver = {
  subscribe(listener) {
    const shareSubscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey())
      listener(getSharedText(value))
    })
    const urlSubscription = Linking.addEventListener('url', ({ url }) => requestExtensionShare(url))

    // The share that launched the app is emitted only on request.
    if (Platform.OS === 'android') ShareIntentModule?.getShareIntent('')
    else requestExtensionShare(Linking.getLinkingURL())

    return () => {
      shareSubscription?.remove()
      urlSubscription.remove()
    }
  },
}
