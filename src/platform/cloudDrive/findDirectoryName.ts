/** The document id of a provider that keeps paths in its ids: `primary:Documents/Retick`. */
const PATH_ID_PATTERN = /\/tree\/[\w-]+%3A([^/]+)/

/** Returns the path in an Android directory's URI, or null if its provider has opaque ids. */
export function findDirectoryName(directoryUri: string): string | null {
  const encodedPath = PATH_ID_PATTERN.exec(directoryUri)?.[1]
  return encodedPath ? decodeURIComponent(encodedPath) : null
}
