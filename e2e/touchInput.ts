import type { Locator } from '@playwright/test'

/** Touches the center of `target` and moves by `distance`. The result lifts or cancels the touch. */
export async function startTouchDrag(target: Locator, distance: { x: number; y: number }) {
  const stepCount = 30
  const session = await target.page().context().newCDPSession(target.page())
  const start = await target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect()
    return { x: x + width / 2, y: y + height / 2 }
  })
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] })
  for (let step = 1; step <= stepCount; step++) {
    const point = {
      x: start.x + (distance.x * step) / stepCount,
      y: start.y + (distance.y * step) / stepCount,
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] })
  }
  return (type: 'touchEnd' | 'touchCancel' = 'touchEnd') =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [] })
}
