import type { Arc, Drawing, Note, Reply } from '../records';

/** 64 bits from two multiplicative hashes. It only tells apart copies of one record, so it need not resist forgery. */
function hash(...values: unknown[]): string {
  const text = JSON.stringify(values);
  let [a, b] = [0x811c9dc5, text.length];
  for (let i = 0; i < text.length; i++) {
    const unit = text.charCodeAt(i);
    a = Math.imul(a ^ unit, 0x01000193);
    b = Math.imul((b << 5) + (b >>> 27) + unit, 0x9e3779b1);
  }
  return `${(a >>> 0).toString(36)}.${(b >>> 0).toString(36)}`;
}

/** An image's pixels never change, so its place and opacity say enough. */
export function drawingContent({ type, color, width, opacity, text, points }: Drawing): string {
  const path = points.map(({ x, y, p }) => [x, y, Math.min(p, 1)]);
  return hash(type, color.toUpperCase(), width, opacity, text ?? '', path);
}

/** Leaves out the frames, the status, and all that differs between devices. */
export function noteContent({ text, label, reviewer, pinAt }: Note, drawings: readonly Drawing[] = []): string {
  return hash(text, label, reviewer, pinAt && [pinAt.x, pinAt.y], drawings.map(drawingContent).sort());
}

export function noteFingerprint(note: Pick<Note, 'index' | 'lastIndex' | 'status'>, content: string): string {
  return `${note.index}-${note.lastIndex} ${note.status} ${content}`;
}

export function drawingFingerprint(drawing: Drawing): string {
  return `${drawing.index} ${drawingContent(drawing)}`;
}

export function replyFingerprint({ text, reviewer }: Reply): string {
  return hash(text, reviewer);
}

export function arcFingerprint({ color, points }: Arc): string {
  return hash(
    color.toUpperCase(),
    points.map(({ index, x, y }) => [index, x, y]),
  );
}
