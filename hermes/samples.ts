import { seeded } from '@/analysis/testing/seeded';
import { Fingerprints, lumaOf, SAMPLE_SIZE } from '@/media/fingerprints/fingerprints';
import { LABEL_COLORS } from '@/notes/records';
import { overlayOf } from '@/render/overlay';
import { Timeline } from '@/time/timeline';
import { backdrop, exportJob, natively, panningClip } from './standIns/pictures';

export const NOW = '2027-02-01T00:00:00.000Z';
export const LABEL_NAMES = ['Fix', 'Lighting', 'Good', 'Effects', 'Question'];
export const TIMING = { rate: { num: 30000, den: 1001 }, dropFrame: true, startFrame: 1001, startTimecode: 107892 };
/** The header of a PNG, one pixel square. */
export const PNG = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10, 0, 0, 0, 13, 73, 72, 68, 82, 0, 0, 0, 1, 0, 0, 0, 1);

const TEXTS = [
  'The spacing jumps here. Ease out of the top over two more frames, and hold the squash for one.',
  '=1+1 "quoted" & <b>bold</b> | \\n ]]> $& \r\nsecond line',
  'Zu früh. Ещё раз. Cafe\u0301. 絵コンテを確認、お願いします。👩‍🎨🎬',
  'הצל רך מדי (frame 12) الظل ناعم',
];
const TYPES = ['stroke', 'arrow', 'box', 'text', 'image'];

/** A note on every third frame, each with a drawing. */
export function markupOf(count: number, { projectId = 'project', assetId = 'asset' } = {}) {
  const chance = seeded(count);
  const point = () => ({ x: chance.between(5, 95) / 100, y: chance.between(5, 95) / 100 });
  const base = { projectId, assetId, createdAt: NOW, origin: null };
  const notes = Array.from({ length: count }, (_, n) => ({
    ...{ ...base, kind: 'note', id: `note${n}`, index: 3 * n, lastIndex: 3 * n + (n % 4 === 1 ? 4 : 0) },
    ...{
      pinNumber: 1,
      pinAt: point(),
      order: 0,
      label: n % 5,
      text: `${n}: ${TEXTS[n % 4]}`.slice(n % 8 === 1 ? 3 : 0),
    },
    ...{
      status: n % 3 === 2 ? 'resolved' : 'open',
      resolvedAt: n % 3 === 2 ? NOW : null,
      reviewer: 'Director',
      source: 'manual',
    },
  }));
  const drawings = notes.map(({ id, index }, n) => {
    const type = TYPES[n % 5];
    const points = Array.from({ length: { stroke: 20, text: 1 }[type] ?? 2 }, () => ({ ...point(), p: 0.5 }));
    return {
      ...{ ...base, kind: 'drawing', id: `drawing${n}`, noteId: id, index, type, color: LABEL_COLORS[n % 5], points },
      ...{
        width: 0.004,
        opacity: 1,
        text: type === 'text' ? 'Höher' : null,
        imageName: type === 'image' ? 'a.png' : null,
      },
    };
  });
  const replies = [{ ...base, kind: 'reply', id: 'reply', noteId: 'note0', text: 'Done ✓', reviewer: 'Animator' }];
  const arcs = [
    { ...base, kind: 'arc', id: 'arc', color: '#FFFFFF', points: [0, 1, 2, 4].map((index) => ({ index, ...point() })) },
  ];
  return { projectId, assetId, notes, replies, drawings, arcs };
}

export function reportOf(noteCount: number, size, changes = {}) {
  const frameCount = 3 * noteCount + 10;
  const timeline = new Timeline(TIMING, frameCount);
  const clip = panningClip(
    natively(() => backdrop(1, 24, size.width, size.height)),
    size,
    3,
  );
  const facts = { type: 'video', ...size, frameCount, codec: 'H.264', variableRate: false, fingerprint: 'f00d' };
  const asset = {
    id: 'asset',
    projectId: 'project',
    name: 'v3',
    fileName: 'kite.mov',
    facts,
    timing: TIMING,
    ...changes,
  };
  const kit = { size, typeface: null, lettering: exportJob.lettering, loadImage: async () => clip.pictureAt(0) };
  const shot = {
    name: 'Kite “凧”',
    asset,
    markup: markupOf(noteCount),
    overlays: (markup, index, scope) => overlayOf(kit, markup, index, scope),
    withMedia: (read) => read({ timeline, fullPicture: clip.fullPicture }),
  };
  const report = {
    id: 'report',
    title: shot.name,
    date: '1 February 2027',
    scope: 'all',
    labelNames: LABEL_NAMES,
    shots: [shot],
  };
  const source = { ...report, ...asset, ...shot, timeline, readImage: async () => PNG };
  return { report, shot, clip, source };
}

const views = new Map();

/** The sample of a frame that shows picture `picture` of camera setup `setup`. */
export function sampleOf({ setup, picture }) {
  if (!views.has(setup % 12)) views.set(setup % 12, backdrop(setup % 12, 8, 256, 96));
  return views.get(setup % 12)({ x: picture, y: 7 * Math.floor(setup / 12), ...SAMPLE_SIZE }, SAMPLE_SIZE);
}

export function fingerprintsOf(edit) {
  const prints = new Fingerprints(edit.length);
  let before = null;
  edit.forEach((shown, index) => {
    const luma = lumaOf(natively(() => sampleOf(shown)));
    prints.take(index, luma, before);
    before = luma;
  });
  return prints;
}
