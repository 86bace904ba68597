import isEqual from 'fast-deep-equal';

import type { Fix } from '../services/location';
import type { Bounds, FromMapPage, MapPage, MapShape, ToMapPage } from '../services/mapView';
import { shapeChanges } from './shapeChanges';

export type Scene = { shapes: MapShape[]; bounds: Bounds | null; showsBoundaries: boolean };

/** Tells the page what changes, and tells a new page everything. */
export class MapLink {
  private page: MapPage | null = null;
  private isReady = false;
  private scene: Scene = { shapes: [], bounds: null, showsBoundaries: false };
  private view: ToMapPage = { type: 'focus', bounds: null };
  private fix: Fix | null = null;

  readonly attach = (page: MapPage | null): void => {
    this.page = page;
  };

  show(scene: Scene): void {
    const before = this.scene;
    this.scene = scene;
    if (!isEqual(before.bounds, scene.bounds)) this.moveTo({ type: 'focus', bounds: scene.bounds });
    if (before.showsBoundaries !== scene.showsBoundaries)
      this.send({ type: 'showsBoundaries', shows: scene.showsBoundaries });
    if (before.shapes !== scene.shapes) this.drawOver(before.shapes);
  }

  goTo(fix: Fix): void {
    this.fix = fix;
    this.send({ type: 'me', fix });
    this.moveTo({ type: 'view', centre: fix.position, zoom: fieldZoom });
  }

  hear(message: FromMapPage): void {
    if (message.type === 'moved') this.view = { ...message, type: 'view' };
    if (message.type !== 'ready') return;

    this.isReady = true;
    this.send(this.view);
    this.send({ type: 'showsBoundaries', shows: this.scene.showsBoundaries });
    if (this.fix) this.send({ type: 'me', fix: this.fix });
    this.drawOver([]);
  }

  send(message: ToMapPage): void {
    if (this.isReady) this.page?.send(message);
  }

  private moveTo(view: ToMapPage): void {
    this.view = view;
    this.send(view);
  }

  private drawOver(shapes: MapShape[]): void {
    const changes = this.isReady && shapeChanges(shapes, this.scene.shapes);
    if (changes) this.send(changes);
  }
}

/** About 700 metres across a phone. */
const fieldZoom = 16;
