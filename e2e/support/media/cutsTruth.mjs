// What makeCuts.mjs draws, in the first cut's pixels.
export const [WIDTH, HEIGHT] = [320, 180];
export const BALL_RADIUS = 12;
/** Only the second cut has it, in shot 3. */
export const PATCH = { x: 250, y: 125, radius: 22 };

/** The middle of the ball in shot 0. */
export const ballAt = (drawing) => ({ x: 40 + 10 * drawing, y: 60 + 0.6 * (drawing - 12) ** 2 });
