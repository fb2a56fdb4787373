import type { Stretch } from './marks';

/** An SVG path of rectangles over the stretches, between two heights. Each is at least `narrowest` points wide. */
export function blocks(stretches: readonly Stretch[], top: number, bottom: number, narrowest = 1): string {
  return stretches
    .map(([from, to]) => {
      const [left, right] = [from, Math.max(to, from + narrowest)].map((x) => x.toFixed(1));
      return `M${left} ${top}H${right}V${bottom}H${left}z`;
    })
    .join('');
}
