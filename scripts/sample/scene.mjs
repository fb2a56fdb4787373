// Paints the sample shot on a 2D canvas: a ball among hills at dusk.
import { GROUND, HEIGHT, RADIUS, WIDTH, ballAt } from './motion.mjs';

const RIDGES = [
  ['#8A6680', [0, 470, 190, 372, 330, 452, 470, 398, 640, 486, 830, 430, 1010, 492, 1150, 446, WIDTH, 480]],
  ['#5D4B69', [0, 520, 120, 446, 300, 528, 560, 440, 790, 540, 1040, 488, WIDTH, 548]],
];

function fill(context, style, trace) {
  context.fillStyle = style;
  context.beginPath();
  trace();
  context.fill();
}

function shaded(gradient, colors) {
  colors.forEach((color, i) => gradient.addColorStop(i / (colors.length - 1), color));
  return gradient;
}

function paintSet(context) {
  const sky = shaded(context.createLinearGradient(0, 0, 0, 500), ['#1F3F66', '#5B6684', '#B58A83', '#F0AE7A']);
  const glow = shaded(context.createRadialGradient(1000, 440, 80, 1000, 440, 330), ['#FFD9A070', '#FFD9A000']);
  for (const style of [sky, glow]) fill(context, style, () => context.rect(0, 0, WIDTH, HEIGHT));
  fill(context, '#FCE5B8', () => context.arc(1000, 440, 86, 0, 2 * Math.PI));
  for (const [color, corners] of RIDGES) {
    fill(context, color, () => {
      context.moveTo(0, HEIGHT);
      for (let i = 0; i < corners.length; i += 2) context.lineTo(corners[i], corners[i + 1]);
      context.lineTo(WIDTH, HEIGHT);
    });
  }
  fill(context, shaded(context.createLinearGradient(0, 550, 0, HEIGHT), ['#3A3450', '#29263B']), () => {
    context.moveTo(0, HEIGHT);
    context.lineTo(0, 580);
    context.bezierCurveTo(420, 510, 820, 630, WIDTH, 560);
    context.lineTo(WIDTH, HEIGHT);
  });
}

function paintBall(context, version, index) {
  const { x, y, wider } = ballAt(version, index);
  fill(context, '#1A1828', () => context.ellipse(x, GROUND, RADIUS * 1.15, 9, 0, 0, 2 * Math.PI));
  context.save();
  context.translate(x, y);
  context.scale(wider, 1 / wider);
  const disc = () => context.arc(0, 0, RADIUS, 0, 2 * Math.PI);
  fill(context, '#F6F0E6', disc);
  context.clip();
  context.save();
  context.rotate((x - 750) / 170);
  fill(context, '#DF6A4C', () => {
    context.moveTo(-60, -30);
    context.quadraticCurveTo(0, 22, 60, -30);
    context.lineTo(60, -10);
    context.quadraticCurveTo(0, 42, -60, -10);
  });
  context.restore();
  fill(context, shaded(context.createRadialGradient(16, -14, 20, 16, -14, 76), ['#2B204000', '#2B204070']), disc);
  context.restore();
}

/** A PNG, as a data address. */
export function pictureOf(version, index) {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  paintSet(context);
  paintBall(context, version, index);
  return canvas.toDataURL();
}
