import AsyncStorage from 'expo-sqlite/kv-store'
import type { ClockTime } from '@/domain/localTime'
import type { Clock } from '@/platform/clock/Clock'
import { systemClock } from '@/platform/clock/systemClock'

const OFFSET_KEY = 'clockOffsetMinutes'

/** The system clock plus an offset that survives a reload. */
export class DevClock implements Clock {
  private offsetMinutes = 0
  private readonly listeners = new Set<() => void>()

  toLocalTime = systemClock.toLocalTime

  getTime = (): ClockTime => {
    const timestamp = Date.now() + this.offsetMinutes * 60_000
    return { timestamp, localTime: this.toLocalTime(timestamp) }
  }

  subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = systemClock.subscribe(listener)
    this.listeners.add(listener)
    return () => {
      unsubscribe()
      this.listeners.delete(listener)
    }
  }

  async loadOffset(): Promise<void> {
    this.offsetMinutes = Number(await AsyncStorage.getItem(OFFSET_KEY))
  }

  advanceMinutes(minuteCount: number): Promise<void> {
    return this.setOffset(this.offsetMinutes + minuteCount)
  }

  async setOffset(offsetMinutes: number): Promise<void> {
    this.offsetMinutes = offsetMinutes
    this.listeners.forEach((listener) => listener())
    await AsyncStorage.setItem(OFFSET_KEY, String(offsetMinutes))
  }
}
