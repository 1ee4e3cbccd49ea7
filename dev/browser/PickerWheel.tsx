import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type KeyboardEvent,
  type PointerEvent,
  type ReactNode,
} from 'react'

export const ROW_HEIGHT = 36
const VISIBLE_ROW_COUNT = 5
const ROW_OFFSETS = [-3, -2, -1, 0, 1, 2, 3]
const MAX_TAP_DISTANCE = 4
const FADE_MASK = 'linear-gradient(transparent, black 42%, black 58%, transparent)'

interface PickerWheelProps {
  label: string
  options: string[]
  selectedIndex: number
  onSelect: (index: number) => void
}

/** A column that responds to dragging, tapping, the mouse wheel and the arrow keys. */
export function PickerWheel({
  label,
  options,
  selectedIndex,
  onSelect,
}: PickerWheelProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null)
  const dragStartRef = useRef<{ y: number; index: number } | null>(null)
  const wheelDistanceRef = useRef(0)
  const [dragOffset, setDragOffset] = useState(0)
  const isCyclic = options.length > VISIBLE_ROW_COUNT

  function wrapIndex(index: number): number {
    return isCyclic ? ((index % options.length) + options.length) % options.length : index
  }

  function selectIndex(index: number): void {
    onSelect(Math.max(0, Math.min(wrapIndex(index), options.length - 1)))
  }

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId)
    dragStartRef.current = { y: event.clientY, index: selectedIndex }
  }

  function moveDrag(event: PointerEvent): void {
    if (!dragStartRef.current) return
    const distance = dragStartRef.current.y - event.clientY
    const stepCount = Math.round(distance / ROW_HEIGHT)
    selectIndex(dragStartRef.current.index + stepCount)
    setDragOffset(stepCount * ROW_HEIGHT - distance)
  }

  function selectTappedRow(event: PointerEvent): void {
    const dragStart = dragStartRef.current
    if (!dragStart || Math.abs(dragStart.y - event.clientY) > MAX_TAP_DISTANCE) return
    const { top, height } = event.currentTarget.getBoundingClientRect()
    selectIndex(selectedIndex + Math.round((event.clientY - top - height / 2) / ROW_HEIGHT))
  }

  function endDrag(): void {
    dragStartRef.current = null
    setDragOffset(0)
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'ArrowUp' && event.key !== 'ArrowDown') return
    event.preventDefault()
    selectIndex(selectedIndex + (event.key === 'ArrowUp' ? 1 : -1))
  }

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault()
    wheelDistanceRef.current += event.deltaY
    if (Math.abs(wheelDistanceRef.current) < ROW_HEIGHT) return
    selectIndex(selectedIndex + Math.sign(wheelDistanceRef.current))
    wheelDistanceRef.current = 0
  })

  // React's `onWheel` listener is passive, so it cannot keep the page from scrolling.
  useEffect(() => {
    const element = elementRef.current
    element?.addEventListener('wheel', handleWheel, { passive: false })
    return () => element?.removeEventListener('wheel', handleWheel)
  }, [])

  return (
    <div
      ref={elementRef}
      role="spinbutton"
      tabIndex={0}
      aria-label={label}
      aria-valuenow={selectedIndex}
      aria-valuetext={options[selectedIndex]}
      onPointerDown={startDrag}
      onPointerMove={moveDrag}
      onPointerUp={selectTappedRow}
      onLostPointerCapture={endDrag}
      onKeyDown={handleKeyDown}
      className="relative w-[68px] cursor-grab touch-none select-none overflow-hidden rounded-lg -outline-offset-2"
      style={{ height: VISIBLE_ROW_COUNT * ROW_HEIGHT, maskImage: FADE_MASK }}
    >
      <div aria-hidden style={{ transform: `translateY(${dragOffset - ROW_HEIGHT}px)` }}>
        {ROW_OFFSETS.map((offset) => (
          <div
            key={offset}
            className={`flex items-center justify-center font-normal tabular-nums ${offset === 0 ? 'text-[22px] text-foreground' : 'text-xl text-muted-foreground'}`}
            style={{ height: ROW_HEIGHT }}
          >
            {options[wrapIndex(selectedIndex + offset)]}
          </div>
        ))}
      </div>
    </div>
  )
}
