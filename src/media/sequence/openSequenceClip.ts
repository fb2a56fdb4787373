import type { LocalFile } from '@/platform/files/port';
import type { FrameSource } from '@/platform/video/port';
import type { FrameIndex } from '@/time/frames';
import type { Clip } from '../clip';
import { FingerprintTaker } from '../fingerprints/fingerprintTaker';
import type { ClipRequest } from '../mediaPick';
import type { MediaPorts } from '../mediaPorts';
import { previewsOneByOne } from '../previews/previewsOneByOne';
import { TieredClip, type ClipParts } from '../tiers/tieredClip';
import { openAttachedSound } from './attachedSound';
import { positionFinder, type PositionFinder } from './gaps';

const MISSING = 'Missing frame. The sequence has no picture with this number.';

/** Knows its gaps without asking for their pictures, so playback never waits at one. */
class SequenceClip extends TieredClip {
  constructor(
    parts: ClipParts,
    private readonly positionOf: PositionFinder,
  ) {
    super(parts);
  }

  override failureOf(index: FrameIndex): string | null {
    return this.positionOf(index) === null ? MISSING : super.failureOf(index);
  }
}

export async function openSequenceClip(request: ClipRequest, ports: MediaPorts): Promise<Clip> {
  const { facts } = request;
  const { stills, pictures } = ports;
  const positionOf = positionFinder(facts.gaps ?? []);
  async function fileOf(index: FrameIndex): Promise<LocalFile> {
    const position = positionOf(index);
    if (position === null) throw new Error(MISSING);
    return request.openFile(position);
  }
  const source: FrameSource = {
    picture: async (index) => stills.picture(await fileOf(index), { width: facts.width, height: facts.height }),
    previews: previewsOneByOne(facts, async (index, size) => stills.jpeg(await fileOf(index), size)),
    close: () => undefined,
  };
  const shelf = await ports.previews.shelfOf(request.assetId);
  const sound = await openAttachedSound(request, ports);
  const taker = new FingerprintTaker(request, ports);
  return new SequenceClip({ facts, source, sound, shelf, taker, pictures }, positionOf);
}
