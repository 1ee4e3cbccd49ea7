/** On a phone, tapping a button leaves a text input focused. A browser would blur it. */
export function keepInputFocus(): void {
  document.addEventListener(
    'mousedown',
    (event) => {
      const isInputTarget =
        event.target instanceof Element && event.target.matches('input, textarea')
      if (document.activeElement?.matches('textarea') && !isInputTarget) event.preventDefault()
    },
    true,
  )
}
