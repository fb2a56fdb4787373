// How the sample's ball moves, in pixels and frames. Version 2 adds squash and stretch, and a fault of its own.
export const [WIDTH, HEIGHT, FRAMES, FPS] = [1280, 720, 96, 24];
export const RADIUS = 46;
export const GROUND = 618;

const HOPS = [
  { from: 4, to: 12, x: [90, 160], height: 70 },
  { from: 12, to: 20, x: [160, 230], height: 70 },
  { from: 28, to: 40, x: [230, 850], height: 400 },
  { from: 41, to: 53, x: [850, 1010], height: 190 },
  { from: 53, to: 61, x: [1010, 1080], height: 70 },
  { from: 61, to: 66, x: [1080, 1112], height: 22 },
  { from: 66, to: 84, x: [1112, 1160], height: 0, slowing: true },
];
const CROUCH = { from: 20, to: 28 };
/** In version 2 the ball pops ahead here, by this many frames' travel. */
const POP = { index: 35, frames: 0.7 };

/** The frames on which the ball lands, and how hard, from 0 to 1. */
export const LANDINGS = HOPS.filter(({ height }) => height > 0).map(({ to, height }) => [to, Math.sqrt(height / 400)]);

function squashAt(index) {
  if (index > CROUCH.from && index <= CROUCH.to) return 0.34 * Math.sqrt((index - CROUCH.from) / 8);
  return 0.36 * (LANDINGS.find(([at]) => at === index)?.[1] ?? 0);
}

/** The ball's centre, its height above the ground, and how much wider than round it is. */
export function ballAt(version, index) {
  const time = version === 2 && index === POP.index ? index + POP.frames : index;
  const hop = HOPS.findLast(({ from }) => from <= time) ?? HOPS[0];
  const t = Math.min(1, Math.max(0, (time - hop.from) / (hop.to - hop.from)));
  const x = hop.x[0] + (hop.x[1] - hop.x[0]) * (hop.slowing ? t * (2 - t) : t);
  const lift = 4 * hop.height * t * (1 - t);
  const stretch = lift > 0 ? (hop.height / 400) * 0.22 * (1 - 2 * t) ** 2 : 0;
  const wider = version === 2 ? 1 + squashAt(index) - stretch : 1;
  return { x, y: GROUND - RADIUS / wider - lift, lift, wider };
}
