// One animation loop per map moves every gliding marker through native commands, without renders.
import { createContext } from 'react';

import { type Coordinate, getScreenDistance, STREET_ZOOM } from './projection';

/** A smaller step is invisible, so it is not worth a native command. */
const MIN_STEP_POINTS = 0.25;

export type PositionListener = (coordinate: Coordinate) => void;

interface Glide {
  from: Coordinate;
  to: Coordinate;
  startedAtMs: number;
  durationMs: number;
  /** The distance in points at zoom 0. */
  worldDistance: number;
  emittedProgress: number;
}

export class MarkerAnimator {
  private readonly glides = new Map<PositionListener, Glide>();
  private zoomScale = 2 ** STREET_ZOOM;
  private isFrameRequested = false;

  setZoom(zoom: number): void {
    this.zoomScale = 2 ** zoom;
  }

  /** Call `listener` with positions from `from` to `to`, replacing its previous glide. */
  startGlide(listener: PositionListener, from: Coordinate, to: Coordinate, durationMs: number) {
    this.glides.set(listener, {
      from,
      to,
      durationMs,
      startedAtMs: Date.now(),
      worldDistance: getScreenDistance(from, to, 0),
      emittedProgress: 0,
    });
    this.requestFrame();
  }

  stopGlide(listener: PositionListener): void {
    this.glides.delete(listener);
  }

  private requestFrame(): void {
    if (!this.isFrameRequested && this.glides.size > 0) {
      this.isFrameRequested = true;
      requestAnimationFrame(() => {
        this.isFrameRequested = false;
        this.advanceGlides(Date.now());
        this.requestFrame();
      });
    }
  }

  private advanceGlides(nowMs: number): void {
    for (const [listener, glide] of this.glides) {
      const progress = (nowMs - glide.startedAtMs) / glide.durationMs;
      const stepPoints = (progress - glide.emittedProgress) * glide.worldDistance * this.zoomScale;
      if (progress >= 1) {
        this.glides.delete(listener);
        listener(glide.to);
      } else if (stepPoints >= MIN_STEP_POINTS) {
        glide.emittedProgress = progress;
        listener({
          lat: glide.from.lat + (glide.to.lat - glide.from.lat) * progress,
          lng: glide.from.lng + (glide.to.lng - glide.from.lng) * progress,
        });
      }
    }
  }
}

export const MarkerAnimatorContext = createContext(new MarkerAnimator());
