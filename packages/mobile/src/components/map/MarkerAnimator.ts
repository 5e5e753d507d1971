// One animation loop per map moves every animated marker through native commands, without renders.
import { createContext } from 'react';

import { type Coordinate, interpolateCoordinate } from '../../helpers/distance';
import { getScreenDistance, STREET_ZOOM } from './projection';

/** A smaller step is invisible, so it is not worth a native command. */
const MIN_STEP_POINTS = 0.25;

export type PositionListener = (coordinate: Coordinate) => void;

interface PositionAnimation {
  from: Coordinate;
  to: Coordinate;
  startedAtMs: number;
  durationMs: number;
  /** The distance in points at zoom 0. */
  worldDistance: number;
  emittedProgress: number;
}

export class MarkerAnimator {
  private readonly animations = new Map<PositionListener, PositionAnimation>();
  private zoomScale = 2 ** STREET_ZOOM;
  private isFrameRequested = false;

  setZoom(zoom: number): void {
    this.zoomScale = 2 ** zoom;
  }

  /** Calls `listener` with positions from `from` to `to`, replacing its previous animation. */
  startAnimation(listener: PositionListener, from: Coordinate, to: Coordinate, durationMs: number) {
    this.animations.set(listener, {
      from,
      to,
      durationMs,
      startedAtMs: Date.now(),
      worldDistance: getScreenDistance(from, to, 0),
      emittedProgress: 0,
    });
    this.requestFrame();
  }

  stopAnimation(listener: PositionListener): void {
    this.animations.delete(listener);
  }

  private requestFrame(): void {
    if (!this.isFrameRequested && this.animations.size > 0) {
      this.isFrameRequested = true;
      requestAnimationFrame(() => {
        this.isFrameRequested = false;
        this.advanceAnimations(Date.now());
        this.requestFrame();
      });
    }
  }

  private advanceAnimations(nowMs: number): void {
    for (const [listener, animation] of this.animations) {
      const progress = (nowMs - animation.startedAtMs) / animation.durationMs;
      const stepPoints =
        (progress - animation.emittedProgress) * animation.worldDistance * this.zoomScale;
      if (progress >= 1) {
        this.animations.delete(listener);
        listener(animation.to);
      } else if (stepPoints >= MIN_STEP_POINTS) {
        animation.emittedProgress = progress;
        listener(interpolateCoordinate(animation.from, animation.to, progress));
      }
    }
  }
}

export const MarkerAnimatorContext = createContext(new MarkerAnimator());
