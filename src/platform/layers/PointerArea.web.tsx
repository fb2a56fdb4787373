import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { ScreenPoint } from '@/notes/geometry';
import type { Contact, ContactKind } from '@/notes/tools/pointers';
import { clamp } from '@/time/frames';
import type { PointerAreaProps, WheelTurn } from './port';

const STYLE: CSSProperties = { position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' };
const POINTS_PER_LINE = 33;
/** How far a wheel scrolls to double the zoom. A trackpad's pinch arrives as a much finer wheel with Ctrl held. */
const POINTS_PER_DOUBLING = { wheel: 300, pinch: 70 };
/** In points. No fingertip is this broad. */
const PALM_BREADTH = 90;
/** Values of `PointerEvent.button`. */
const BUTTON = { main: 0, middle: 1, eraser: 5 };

function pointOf(event: { clientX: number; clientY: number }, area: Element): ScreenPoint {
  const { left, top } = area.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function kindOf({ pointerType, button, width, height }: PointerEvent): ContactKind {
  if (pointerType === 'pen') return button === BUTTON.eraser ? 'eraser' : 'pen';
  if (pointerType === 'touch') return Math.max(width, height) >= PALM_BREADTH ? 'palm' : 'touch';
  return button === BUTTON.middle ? 'grab' : 'mouse';
}

function contactOf(event: PointerEvent, area: Element): Contact {
  // A pen that cannot sense pressure may report none at all.
  const pressure = (event.pointerType === 'pen' && event.pressure) || undefined;
  return { ...pointOf(event, area), kind: kindOf(event), pressure, time: event.timeStamp };
}

/** Until the pen lifts, touches reach nothing in the window: the hand that holds it lies on the controls too. */
function shutOutTouches(): void {
  const penDown = new AbortController();
  const options = { capture: true, passive: false, signal: penDown.signal };
  function swallow(event: Event): void {
    if (event.cancelable) event.preventDefault();
    event.stopPropagation();
  }
  window.addEventListener('touchstart', swallow, options);
  window.addEventListener('pointerdown', (event) => event.pointerType === 'touch' && swallow(event), options);
  for (const ending of ['pointerup', 'pointercancel', 'lostpointercapture'] as const)
    window.addEventListener(ending, (event) => event.pointerType === 'pen' && penDown.abort(), options);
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
      onPointerDown={({ nativeEvent: event, currentTarget: area }) => {
        if (!Object.values(BUTTON).includes(event.button)) return;
        area.setPointerCapture(event.pointerId);
        if (event.pointerType === 'pen') shutOutTouches();
        pointers.down(event.pointerId, contactOf(event, area));
      }}
      onPointerMove={({ nativeEvent: event, currentTarget: area }) => {
        // Safari before 18.2 lacks the method.
        const passed = event
          .getCoalescedEvents?.()
          .slice(0, -1)
          .map((earlier) => contactOf(earlier, area));
        pointers.move(event.pointerId, { ...contactOf(event, area), passed });
      }}
      onPointerUp={({ nativeEvent: event, currentTarget: area }) =>
        pointers.up(event.pointerId, contactOf(event, area))
      }
      onPointerCancel={(event) => pointers.cancel(event.pointerId)}
      // A resting palm is a long press, whose menu would interrupt the pen.
      onContextMenu={(event) => event.preventDefault()}
      onLostPointerCapture={(event) => pointers.cancel(event.pointerId)}
      // A touch's mousedown comes after its pointerup, and would take the focus from a field that the tap gave it to.
      onMouseDown={(event) => keepsFocus && event.preventDefault()}
    >
      {children}
    </div>
  );
}
