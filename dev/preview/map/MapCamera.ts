// The preview map's camera. d3-zoom turns drags, pinches and the wheel into its transform.
import 'd3-transition';

import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom as createZoomBehavior, zoomIdentity } from 'd3-zoom';
import { createContext, useContext } from 'react';

import {
  type Point,
  projectCoordinate,
  toLatLng,
  unprojectPoint,
} from '../../../packages/mobile/src/components/map/projection';
import type { Coordinate } from '../../../packages/mobile/src/helpers/distance';
import type {
  Camera,
  EdgePadding,
  LatLng,
  Region,
} from '../../../packages/mobile/src/platform/map/types';

const ZOOM_RANGE = { min: 1, max: 20 };
const ANIMATION_DURATION_MS = 500;
const CLICK_TOLERANCE_PIXELS = 6;

type ZoomEvent = D3ZoomEvent<HTMLElement, unknown>;

export class MapCamera {
  width = 0;
  height = 0;
  padding: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

  private transform = zoomIdentity;
  private readonly changeListeners = new Set<() => void>();
  private readonly behavior = createZoomBehavior<HTMLElement, unknown>()
    .scaleExtent([2 ** ZOOM_RANGE.min, 2 ** ZOOM_RANGE.max])
    .clickDistance(CLICK_TOLERANCE_PIXELS);

  constructor(
    private readonly element: HTMLElement,
    handlers: { isGestureAllowed: () => boolean; onPanDrag: () => void; onIdle: () => void },
  ) {
    this.width = element.clientWidth;
    this.height = element.clientHeight;
    this.behavior
      .filter(handlers.isGestureAllowed)
      .on('zoom', (event: ZoomEvent) => {
        this.transform = event.transform;
        this.changeListeners.forEach(listener => listener());
        if (event.sourceEvent) {
          handlers.onPanDrag();
        }
      })
      .on('end', handlers.onIdle);
    select(element).call(this.behavior);
  }

  get zoom(): number {
    return Math.log2(this.transform.k);
  }

  /** Call `listener` now and after every movement. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void {
    listener();
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  toScreenPoint({ latitude, longitude }: LatLng): Point {
    const { x, y } = projectCoordinate({ lat: latitude, lng: longitude }, this.zoom);
    return { x: x + this.transform.x, y: y + this.transform.y };
  }

  toCoordinate({ x, y }: Point): Coordinate {
    return unprojectPoint({ x: x - this.transform.x, y: y - this.transform.y }, this.zoom);
  }

  getRegion(): Region {
    const { top, right, bottom, left } = this.padding;
    const northWest = this.toCoordinate({ x: left, y: top });
    const southEast = this.toCoordinate({ x: this.width - right, y: this.height - bottom });
    return {
      ...toLatLng(this.toCoordinate(this.getPaddedCenter())),
      latitudeDelta: northWest.lat - southEast.lat,
      longitudeDelta: southEast.lng - northWest.lng,
    };
  }

  /** Apply the element's size and `padding`, keeping the centre as Google Maps does. */
  updateLayout(padding: EdgePadding): void {
    const center = this.getRegion();
    this.width = this.element.clientWidth;
    this.height = this.element.clientHeight;
    this.padding = padding;
    this.move({ center }, false);
  }

  move({ center = this.getRegion(), zoom = this.zoom }: Partial<Camera>, isAnimated: boolean) {
    const worldPoint = projectCoordinate({ lat: center.latitude, lng: center.longitude }, zoom);
    const screenPoint = this.getPaddedCenter();
    const transform = zoomIdentity
      .translate(screenPoint.x - worldPoint.x, screenPoint.y - worldPoint.y)
      .scale(2 ** zoom);
    const selection = select(this.element);
    this.behavior.transform(
      isAnimated ? selection.transition().duration(ANIMATION_DURATION_MS) : selection,
      transform,
      [screenPoint.x, screenPoint.y],
    );
  }

  dispose(): void {
    this.behavior.on('zoom end', null);
    select(this.element).interrupt().on('.zoom', null);
  }

  private getPaddedCenter(): Point {
    const { top, right, bottom, left } = this.padding;
    return { x: (left + this.width - right) / 2, y: (top + this.height - bottom) / 2 };
  }
}

export const MapCameraContext = createContext<MapCamera | null>(null);

export function useMapCamera(): MapCamera {
  const camera = useContext(MapCameraContext);
  if (!camera) {
    throw new Error('A map feature must be a child of MapView.');
  }
  return camera;
}
