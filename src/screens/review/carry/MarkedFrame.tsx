import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { OpenProject } from '@/library/openProject';
import type { Asset } from '@/library/records';
import type { Clip } from '@/media/clip';
import { delay, throwIfAborted } from '@/media/waiting';
import type { Markup } from '@/notes/records';
import { scaledBy } from '@/platform/pictures/fitting';
import { paintImage } from '@/platform/pictures/paintImage';
import { pictures } from '@/platform/pictures/pictures';
import { PREVIEW_ENCODING } from '@/platform/pictures/port';
import { paintPicture } from '@/render/paintPicture';
import type { FrameIndex } from '@/time/frames';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { Thumbnail } from '../../import/Thumbnail';
import { useReview } from '../review';
import { overlaysOf } from '../tools/overlays';

/** In points. */
const LONGER_SIDE = 300;
/** Pins are drawn smaller than on the stage, so as not to hide what they point at. */
const PIN_SCALE = 0.65;

interface Props {
  asset: Asset;
  /** Null while it opens. */
  clip: Clip | null;
  index: FrameIndex;
  /** What to draw on it: that markup, as it shows on its own frame `markedIndex`. */
  markup: Markup;
  markedIndex: FrameIndex;
}

let lastTurn = Promise.resolve();

/** A screenful of rows asks at once. Painting one picture a task keeps the list scrolling. */
async function takeTurn(signal: AbortSignal): Promise<void> {
  await (lastTurn = lastTurn.then(() => (signal.aborted ? undefined : delay(0))));
  throwIfAborted(signal);
}

async function render(
  project: OpenProject,
  clip: Clip,
  props: Omit<Props, 'asset' | 'clip'>,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { index, markup, markedIndex } = props;
  const { facts } = clip;
  const density = Math.min(2, PixelRatio.get() * 1.5);
  const size = scaledBy(facts, (LONGER_SIDE * density) / Math.max(facts.width, facts.height));
  const { picture } = await clip.frame(index, signal);
  let overlay;
  try {
    const marks = (overlay = await overlaysOf(project, facts)(markup, markedIndex, 'all'));
    await takeTurn(signal);
    const image = paintImage(size, (canvas) => {
      const zoom = density * PIN_SCALE;
      const frame = { x: 0, y: 0, width: size.width / zoom, height: size.height / zoom };
      canvas.scale(zoom, zoom);
      paintPicture(canvas, picture, frame, { fine: true });
      marks?.paint(canvas, frame);
    });
    return await pictures.encode(image, size, PREVIEW_ENCODING).finally(() => image.dispose());
  } finally {
    overlay?.release();
    picture.release();
  }
}

export function FrameNotice({ text }: { text: string }): ReactElement {
  return (
    <View style={[styles.frame, styles.notice]}>
      <Text variant="caption" tone="secondary" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

/** A small picture of a frame. Its caption names the picture that is showing, even while another is on its way. */
export function MarkedFrame({ asset, clip, index, markup, markedIndex }: Props): ReactElement {
  const { project } = useReview();
  const [shown, setShown] = useState<{ index: FrameIndex; jpeg: Uint8Array | null } | null>(null);
  useEffect(() => {
    if (!clip) return;
    const control = new AbortController();
    void render(project, clip, { index, markup, markedIndex }, control.signal)
      .catch(() => null)
      .then((jpeg) => control.signal.aborted || setShown({ index, jpeg }));
    return () => control.abort();
  }, [project, clip, index, markup, markedIndex]);

  if (shown && !shown.jpeg) return <FrameNotice text="This picture cannot be read" />;
  return (
    <View style={styles.frame}>
      <Thumbnail jpeg={shown?.jpeg ?? null} />
      <Text variant="number" numberOfLines={1} style={styles.tag}>
        {asset.name} · {asset.timing.startFrame + (shown?.index ?? index)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: 6, overflow: 'hidden' },
  notice: { justifyContent: 'center', backgroundColor: colors.stage },
  words: { padding: space.s, textAlign: 'center' },
  tag: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderTopRightRadius: 6,
    fontSize: 11,
    backgroundColor: colors.background,
  },
});
