import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { ScreenPoint } from '@/notes/geometry';
import { clamp } from '@/time/frames';
import type { PointerAreaProps, WheelTurn } from './port';

const STYLE: CSSProperties = { position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' };
const POINTS_PER_LINE = 33;
/** How far a wheel scrolls to double the zoom. A trackpad's pinch arrives as a much finer wheel with Ctrl held. */
const POINTS_PER_DOUBLING = { wheel: 300, pinch: 70 };

function pointOf(event: { clientX: number; clientY: number }, area: Element): ScreenPoint {
  const { left, top } = area.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function turnOf(event: WheelEvent, area: Element): WheelTurn {
  const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : POINTS_PER_LINE;
  const at = pointOf(event, area);
  if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) return { at, factor: 1, sideways: -event.deltaX * unit };
  const doublings = (-event.deltaY * unit) / POINTS_PER_DOUBLING[event.ctrlKey ? 'pinch' : 'wheel'];
  return { at, factor: 2 ** clamp(doublings, -2, 2), sideways: 0 };
}

export function PointerArea({ pointers, onWheel, keepsFocus, cursor, children }: PointerAreaProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  // React's wheel listener is passive, so it could not stop the page from zooming too.
  useEffect(() => {
    const area = element.current!;
    function turn(event: WheelEvent): void {
      event.preventDefault();
      onWheel(turnOf(event, area));
    }
    area.addEventListener('wheel', turn, { passive: false });
    return () => area.removeEventListener('wheel', turn);
  }, [onWheel]);

  return (
    <div
      ref={element}
      style={{ ...STYLE, cursor }}
      onPointerDown={(event) => {
        if (event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        pointers.down(event.pointerId, pointOf(event, event.currentTarget));
      }}
      onPointerMove={(event) => pointers.move(event.pointerId, pointOf(event, event.currentTarget))}
      onPointerUp={(event) => pointers.up(event.pointerId, pointOf(event, event.currentTarget))}
      onLostPointerCapture={(event) => pointers.cancel(event.pointerId)}
      // A touch's mousedown comes after its pointerup, and would take the focus from a field that the tap gave it to.
      onMouseDown={(event) => keepsFocus && event.preventDefault()}
    >
      {children}
    </div>
  );
}
