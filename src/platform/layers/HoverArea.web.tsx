import type { CSSProperties, PointerEvent, ReactElement } from 'react';
import type { HoverAreaProps } from './picturePort';

const STYLE: CSSProperties = { position: 'absolute', inset: 0 };

export function HoverArea({ onPoint, children }: HoverAreaProps): ReactElement {
  function report({ currentTarget, clientX, clientY }: PointerEvent): void {
    if (!onPoint) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    onPoint({ x: clientX - left, y: clientY - top });
  }
  return (
    <div style={STYLE} onPointerDown={report} onPointerMove={report}>
      {children}
    </div>
  );
}
