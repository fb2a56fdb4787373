import { pastedCorners } from '@/notes/drawings';
import { putting } from '@/notes/tools/presses';
import { clipboard } from '@/platform/clipboard/clipboard';
import type { ClipboardImage } from '@/platform/clipboard/port';
import { pictures } from '@/platform/pictures/pictures';
import { referenceImage } from '@/render/referenceImage';
import { showMessage } from '@/ui/toast';
import { shownFramePng } from '../../export/capture';
import { timelineOf, type Review } from '../review';
import { startDrawing } from './ink';

/** Lays the image on the frame that is shown now, however long it takes to arrive, and selects it. */
export async function pasteImage(review: Review, arriving: Promise<ClipboardImage | null>): Promise<void> {
  const { player, project, tools, clip } = review;
  const drawing = startDrawing(review, 'image', player.pause());
  const source = await arriving;
  if (!source) throw new Error('The clipboard holds no image. Copy one, then paste again.');
  const { bytes, format, size } = await referenceImage(source, pictures);
  const imageName = await project.addImage(bytes, format);
  project.apply(putting({ ...drawing, imageName, points: pastedCorners(size, clip.facts) }));
  tools.setState({ tool: 'select', selection: { id: drawing.id }, label: null });
}

export async function copyFrame(review: Review, drawings: boolean): Promise<void> {
  const capture = shownFramePng(review, { drawings, scope: review.desk.getState().scope });
  await clipboard.copyPng(capture.then(({ bytes }) => bytes));
  const noun = review.clip.facts.type === 'pdf' ? 'Page' : 'Frame';
  showMessage(
    `${noun} ${timelineOf(review).numberOf((await capture).index)} copied${drawings ? '' : ' without drawings'}.`,
  );
}
