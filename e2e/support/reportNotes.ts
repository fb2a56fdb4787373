import type { Page } from '@playwright/test';
import { button, expect } from './app';

export const SCRIPTS = [
  '着地のタイミングが少し早いです。',
  'Тень должна быть мягче.',
  'प्रकाश की स्थिति ठीक कीजिए',
  'الحركة سريعة جدا هنا',
  'Lovely 🎬👍🏽',
];
export const AWKWARD = '"Quoted" (a) & \\ <b>|</b> </script><!-- ${x}\nsecond\u0007line';

export interface ReportNote {
  frame: number;
  text: string;
  lastFrame?: number;
  label?: number;
  reviewer?: string;
  status?: 'resolved';
  /** Across and down, 0–1. */
  pin?: [number, number];
  /** A thick box from 0.55 to 0.85 across and from 0.45 to 0.75 down. */
  box?: string;
  replies?: string[];
}

/** Merges notes into the version under review, in the order given. */
export async function mergeReportNotes(page: Page, clip: { fps: number; startFrame: number }, given: ReportNote[]) {
  const owner = { projectId: 'p', assetId: 'a', createdAt: '2026-01-01T00:00:00Z' };
  const notes = given.map(({ pin, box, replies, ...note }, order) => ({
    ...{ ...owner, id: `note-${order}`, order, label: 0, status: 'open', reviewer: 'Director', source: 'manual' },
    pinNumber: pin ? given.slice(0, order + 1).filter((other) => other.pin && other.frame === note.frame).length : null,
    resolvedAt: note.status ? owner.createdAt : null,
    ...note,
  }));
  const annotations = given.flatMap(({ frame, pin, box }, order) => {
    const mark = (type: string, color: string, ...points: number[][]) => ({
      ...{ ...owner, id: `${type}-${order}`, noteId: `note-${order}`, frame, type, color, text: null, imageUri: null },
      ...{ width: 0.012, points: points.map(([x, y]) => ({ x, y, p: 1 })) },
    });
    return [
      ...(pin ? [mark('pin', '#F2555A', pin)] : []),
      ...(box ? [mark('box', box, [0.55, 0.45], [0.85, 0.75])] : []),
    ];
  });
  const replies = given.flatMap((note, order) =>
    (note.replies ?? []).map((text, n) => ({
      ...{ ...owner, id: `reply-${order}-${n}`, noteId: `note-${order}`, text, reviewer: 'Animator' },
    })),
  );
  const file = { schema: 1, assetName: 'clip', ...clip, notes, annotations, replies };
  await mergeFile(page, Buffer.from(JSON.stringify(file)));
}

export async function mergeFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Merge notes').click()]);
  await chooser.setFiles({ name: 'notes.json', mimeType: 'application/json', buffer });
  await button(page, 'Confirm merge').click();
  await expect(button(page, 'Confirm merge')).toBeHidden();
}
