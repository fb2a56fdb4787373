import type { OpenProject } from '@/library/openProject';
import type { Drawing } from '@/notes/records';
import type { Picture } from '@/platform/pictures/port';
import type { FrameIndex } from '@/time/frames';
import { loadImage } from './overlays';

/** Beside those on the stage, so that playback finds the next ones ready. */
const KEPT_NEARBY = 4;

/** Holds the pixels of the pasted images on and around the frame that is shown. */
export class NearImages {
  /** A picture is undefined while it loads, and null when it is gone. */
  private readonly held = new Map<string, { picture?: Picture | null }>();

  constructor(
    private readonly project: OpenProject,
    private readonly onLoad: () => void,
  ) {}

  get(name: string): Picture | null | undefined {
    return this.held.get(name)?.picture;
  }

  keep(shown: readonly Drawing[], all: readonly Drawing[], index: FrameIndex): void {
    const nearby = all
      .filter(({ imageName }) => imageName)
      .sort((a, b) => Math.abs(a.index - index) - Math.abs(b.index - index))
      .slice(0, KEPT_NEARBY);
    this.keepOnly(new Set([...shown, ...nearby].flatMap(({ imageName }) => imageName ?? [])));
  }

  release(): void {
    this.keepOnly(new Set());
  }

  private keepOnly(names: ReadonlySet<string>): void {
    for (const [name, { picture }] of this.held) {
      if (names.has(name)) continue;
      picture?.release();
      this.held.delete(name);
    }
    for (const name of names) if (!this.held.has(name)) void this.load(name);
  }

  private async load(name: string): Promise<void> {
    const slot: { picture?: Picture | null } = {};
    this.held.set(name, slot);
    slot.picture = await loadImage(this.project, name);
    if (this.held.get(name) === slot) this.onLoad();
    else slot.picture?.release();
  }
}
