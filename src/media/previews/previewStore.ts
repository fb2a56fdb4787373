import type { FilesPort } from '@/platform/files/port';
import { PreviewShelf, type PreviewBudget } from './previewShelf';

const FOLDER = 'previews';
const MOST_BYTES = 2e9;
const SHARE_OF_FREE_SPACE = 0.1;

/** The whole library's previews: a cache on disk, within one budget. */
export class PreviewStore {
  /** By asset id; the one opened longest ago comes first. */
  private shelves = new Map<string, Promise<PreviewShelf>>();
  private readonly budget: PreviewBudget = {
    bytes: async () =>
      Math.min(MOST_BYTES, ((await this.files.freeBytes()) + (await this.usedBytes())) * SHARE_OF_FREE_SPACE),
    makeRoom: async (bytes, keep) => {
      const excess = (await this.usedBytes()) + bytes - (await this.budget.bytes());
      return (await this.evictFromOthers(excess, keep)) >= excess;
    },
  };

  constructor(private readonly files: FilesPort) {}

  shelfOf(assetId: string): Promise<PreviewShelf> {
    const shelf = this.shelves.get(assetId) ?? this.load(assetId);
    this.shelves.delete(assetId);
    this.shelves.set(assetId, shelf);
    return shelf;
  }

  /** Frees at least this many bytes, or all previews. */
  async evict(bytes: number): Promise<void> {
    await this.evictFromOthers(bytes, null);
  }

  async remove(assetId: string): Promise<void> {
    await (await this.shelfOf(assetId)).removeAll();
    this.shelves.delete(assetId);
  }

  async sweep(liveAssetIds: ReadonlySet<string>): Promise<void> {
    for (const assetId of await this.files.list(FOLDER)) {
      if (!liveAssetIds.has(assetId)) await this.remove(assetId);
    }
  }

  private async load(assetId: string): Promise<PreviewShelf> {
    const shelf = new PreviewShelf(this.files, `${FOLDER}/${assetId}`, this.budget);
    await shelf.takeStock();
    return shelf;
  }

  private async allShelves(): Promise<PreviewShelf[]> {
    const unopened = (await this.files.list(FOLDER)).filter((assetId) => !this.shelves.has(assetId));
    this.shelves = new Map([...unopened.map((assetId) => [assetId, this.load(assetId)] as const), ...this.shelves]);
    return Promise.all(this.shelves.values());
  }

  private async usedBytes(): Promise<number> {
    return (await this.allShelves()).reduce((sum, shelf) => sum + shelf.bytes, 0);
  }

  private async evictFromOthers(bytes: number, keep: PreviewShelf | null): Promise<number> {
    let freed = 0;
    for (const shelf of await this.allShelves()) {
      for (const chunk of shelf === keep ? [] : [...shelf.chunks.keys()]) {
        if (freed >= bytes) return freed;
        freed += await shelf.evict(chunk);
      }
    }
    return freed;
  }
}
