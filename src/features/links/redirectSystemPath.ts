import { isShareExtensionUrl } from '@/platform/share/isShareExtensionUrl'

interface IncomingLink {
  /** The whole URL, scheme included. */
  path: string
  /** Whether the link launched the app. */
  initial: boolean
}

/** Returns the route for a link from the system, or null to stay on the current screen. */
export function redirectSystemPath({ path, initial }: IncomingLink): string | null {
  // This URL names no route. `useShareIntake` opens the share screen once the text arrives.
  if (isShareExtensionUrl(path)) return initial ? '/' : null

  // expo-router decodes the query of a URL before it splits it, which cuts "salt & pepper" at the
  // ampersand. It parses the query of a path correctly.
  return path.replace(/^[^:]+:\/+add-row\?/, '/add-row?')
}
