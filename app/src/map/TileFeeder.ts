import { strFromU8 } from 'fflate';
import { createStore } from 'zustand';

import { type Api, ApiError } from '../api/client';
import type { FromMapPage, Tile, TileLayer, ToMapPage } from '../services/mapView';
import { downloadBoundaries, downloadPicture } from './download';
import type { PictureStore } from './PictureStore';
import { keyOf, parentOf } from './tiles';

export type Trouble = 'offline' | 'failing';

type Want = { layer: TileLayer; tile: Tile; state: 'reading' | 'waiting' | 'loading' | Trouble };

type Parts = {
  api: Api;
  store: PictureStore;
  send(message: ToMapPage): void;
  onError(error: unknown): void;
};

const mostAtOnce = 4;
/** Enlarged more than 32 times, a picture shows nothing. */
const mostZoomsCoarser = 5;

const idOf = ({ layer, tile }: Pick<Want, 'layer' | 'tile'>): string => `${layer} ${keyOf(tile)}`;

/** Gives the page the tiles that it wants: at once what the phone has, then the rest from the server. */
export class TileFeeder {
  /** Why a tile in sight is missing. */
  readonly trouble = createStore<Trouble | null>(() => null);
  /** Until the first view has all its tiles. A sign at each later move would only blink. */
  readonly isOpening = createStore(() => true);
  private readonly wants = new Map<string, Want>();
  private loading = 0;

  constructor(private readonly parts: Parts) {}

  hear(message: FromMapPage): void {
    if (message.type === 'ready') this.forgetAll();
    if (message.type === 'wanted') void this.feed({ ...message, state: 'reading' });
    if (message.type === 'unwanted') this.forget(this.wants.get(idOf(message)));
  }

  readonly retry = (): void => {
    for (const want of this.wants.values())
      if (want.state === 'offline' || want.state === 'failing') want.state = 'waiting';
    this.loadNext();
  };

  readonly forgetAll = (): void => {
    this.wants.clear();
    this.updateTrouble();
  };

  private async feed(want: Want): Promise<void> {
    this.wants.set(idOf(want), want);
    const keptTile =
      want.layer === 'picture' && (await this.sendKept(want).catch(this.parts.onError));
    if (keptTile === want.tile) return this.forget(want);

    want.state = 'waiting';
    this.loadNext();
  }

  /** Answers with the tile whose picture it sent: the one wanted, or a coarser one. */
  private async sendKept(want: Want): Promise<Tile | null> {
    const coarsest = want.tile.zoom - mostZoomsCoarser;
    for (let tile = want.tile; tile.zoom >= coarsest; tile = parentOf(tile)) {
      const bytes = await this.parts.store.read(tile);
      if (bytes === null) continue;
      this.sendPicture(want, tile, bytes);
      return tile;
    }
    return null;
  }

  private loadNext(): void {
    for (const want of this.wants.values())
      if (want.state === 'waiting' && this.loading < mostAtOnce) void this.load(want);
  }

  private async load(want: Want): Promise<void> {
    want.state = 'loading';
    this.loading += 1;
    try {
      await (want.layer === 'picture' ? this.loadPicture(want) : this.loadBoundaries(want));
      this.forget(want);
    } catch (error) {
      if (!(error instanceof ApiError)) this.parts.onError(error);
      want.state = error instanceof ApiError && error.code === 'offline' ? 'offline' : 'failing';
    }
    this.loading -= 1;
    this.loadNext();
    this.updateTrouble();
  }

  private async loadPicture(want: Want): Promise<void> {
    const bytes = await downloadPicture(this.parts.api, want.tile);
    if (bytes === null || !this.isWanted(want)) return;
    this.sendPicture(want, want.tile, bytes);
    this.forget(want);
    this.parts.store.keep(want.tile, bytes);
  }

  private async loadBoundaries(want: Want): Promise<void> {
    const lines = await downloadBoundaries(this.parts.api, want.tile);
    if (this.isWanted(want)) this.parts.send({ type: 'boundaries', tile: want.tile, lines });
  }

  private sendPicture(want: Want, tile: Tile, bytes: Uint8Array): void {
    if (!this.isWanted(want)) return;
    const base64Jpeg = btoa(strFromU8(bytes, true));
    this.parts.send({ type: 'picture', tile: want.tile, picture: { tile, base64Jpeg } });
  }

  private isWanted(want: Want): boolean {
    return this.wants.get(idOf(want)) === want;
  }

  private forget(want: Want | undefined): void {
    if (want && this.isWanted(want)) this.wants.delete(idOf(want));
    if (this.wants.size === 0) this.isOpening.setState(false);
    this.updateTrouble();
  }

  /** It clears only when nothing is left to load, so that it does not blink at each retry. */
  private updateTrouble(): void {
    const states = [...this.wants.values()].map(({ state }) => state);
    const trouble = states.find((state) => state === 'offline' || state === 'failing');
    if (trouble !== undefined || states.length === 0) this.trouble.setState(trouble ?? null);
  }
}
