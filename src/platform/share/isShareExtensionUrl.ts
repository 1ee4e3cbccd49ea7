/** The iOS share extension stores its text in the App Group, then opens the app with such a URL. */
export function isShareExtensionUrl(url: string): boolean {
  return /^[^:]+:\/\/dataUrl=[^#]*#(text|weburl|file|media)$/.test(url)
}
