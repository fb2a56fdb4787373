import { boxAround, toScreen, type FrameRect } from '@/notes/frameRect';
import type { Glow } from '@/notes/tools/laserTool';
import type { Painting } from '@/platform/layers/port';
import { withPaint } from './markupScene';

// In points.
const BEAM_WIDTH = 6;
const SPOT_WIDTH = 14;
/** Short pieces keep a long sweep from repainting the whole stage. */
const STEPS_A_PIECE = 8;

/** The glow, and the core inside it. */
const COATS = [
  { color: '#FF2D3A', share: 1 },
  { color: '#FFE3E3', share: 0.35 },
];

/** A sweep thins away behind its spot. */
export function laserPaintings(sweep: readonly Glow[], frame: FrameRect): Painting[] {
  const steps = sweep.map((glow, i) => ({
    from: toScreen(sweep[i - 1] ?? glow, frame),
    to: toScreen(glow, frame),
    width: BEAM_WIDTH * glow.strength,
  }));
  const head = steps[steps.length - 1];
  steps.push({ from: head.to, to: head.to, width: (head.width * SPOT_WIDTH) / BEAM_WIDTH });
  return Array.from({ length: Math.ceil(steps.length / STEPS_A_PIECE) }, (_, i) => {
    const piece = steps.slice(i * STEPS_A_PIECE, (i + 1) * STEPS_A_PIECE);
    return {
      bounds: boxAround(
        piece.flatMap(({ from, to }) => [from, to]),
        SPOT_WIDTH / 2 + 1,
      ),
      paint(canvas) {
        for (const { color, share } of COATS)
          withPaint(color, 1, (paint) => {
            for (const { from, to, width } of piece) {
              paint.setStrokeWidth(width * share);
              canvas.drawLine(from.x, from.y, to.x, to.y, paint);
            }
          });
      },
    };
  });
}
