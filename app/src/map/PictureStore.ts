import type { Tile } from '../services/mapView';
import type { Disk, MapFiles } from '../services/storage';
import { keyOf } from './tiles';

const mostStoredBytes = 100_000_000;
/** Pictures never take the room that records and photos need. */
const leastFreeBytes = 300_000_000;

const nameOf = (tile: Tile): string => `${keyOf(tile)}.jpg`;

/** The pictures on the phone. When full, it drops the least recently used, and the open farm's last. */
export class PictureStore {
  private listed: Map<string, number> | null = null;
  private farmNames = new Set<string>();

  constructor(
    private readonly files: MapFiles,
    private readonly disk: Disk,
    private readonly mostBytes = mostStoredBytes,
  ) {}

  /** By name, the least recently used first. The files are listed only once a picture is needed. */
  private get sizes(): Map<string, number> {
    this.listed ??= new Map(this.files.list().map(({ name, size }) => [name, size]));
    return this.listed;
  }

  has(tile: Tile): boolean {
    return this.sizes.has(nameOf(tile));
  }

  async read(tile: Tile): Promise<Uint8Array | null> {
    if (!this.has(tile)) return null;
    const bytes = await this.files.read(nameOf(tile));
    // The system deletes many at a time.
    if (bytes === null) this.listed = null;
    else this.markUsed(nameOf(tile));
    return bytes;
  }

  hasRoom(): boolean {
    return this.disk.freeBytes() >= leastFreeBytes;
  }

  /** False when the phone or the store has no room for it. */
  keep(tile: Tile, bytes: Uint8Array): boolean {
    const name = nameOf(tile);
    if (this.has(tile)) return true;
    if (!this.hasRoom() || !this.makeRoom(bytes.length)) return false;

    this.files.write(name, bytes);
    this.sizes.set(name, bytes.length);
    return true;
  }

  setFarmTiles(tiles: Tile[]): void {
    this.farmNames = new Set(tiles.map(nameOf));
    for (const name of this.farmNames) this.markUsed(name);
  }

  private markUsed(name: string): void {
    const size = this.sizes.get(name);
    if (size === undefined) return;
    this.sizes.delete(name);
    this.sizes.set(name, size);
  }

  private makeRoom(bytes: number): boolean {
    let excess = bytes - this.mostBytes;
    for (const size of this.sizes.values()) excess += size;

    for (const [name, size] of this.sizes) {
      if (excess <= 0) break;
      if (this.farmNames.has(name)) continue;
      this.files.remove(name);
      this.sizes.delete(name);
      excess -= size;
    }
    return excess <= 0;
  }
}
