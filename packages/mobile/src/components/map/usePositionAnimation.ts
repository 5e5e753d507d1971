import { useCallback, useContext, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate } from '../../helpers/distance';
import { MarkerAnimatorContext, type PositionListener } from './MarkerAnimator';
import { getScreenDistance, STREET_ZOOM } from './projection';

const MIN_ANIMATION_MS = 500;
/** Bounds how far a marker trails its vehicle when the tracker reports rarely. */
const MAX_ANIMATION_MS = 5000;
/** About 2 km. A longer move is a relocation, and an animation would invent a path for it. */
const MAX_ANIMATION_POINTS_AT_STREET_ZOOM = 550;

/**
 * Calls `onMove` with positions that lead to `target`. An animation lasts as long as the interval
 * between the last two targets, so a vehicle that reports regularly moves without pauses.
 */
export function usePositionAnimation(
  target: Coordinate,
  isAnimated: boolean,
  onMove: PositionListener,
): void {
  const animator = useContext(MarkerAnimatorContext);
  const isMotionReduced = useReducedMotion();
  const positionRef = useRef(target);
  const targetChangedAtRef = useRef(0);
  const { lat, lng } = target;

  const moveTo = useCallback(
    (position: Coordinate) => {
      positionRef.current = position;
      onMove(position);
    },
    [onMove],
  );

  useEffect(() => {
    const intervalMs = Date.now() - targetChangedAtRef.current;
    targetChangedAtRef.current = Date.now();
    const distance = getScreenDistance(positionRef.current, { lat, lng }, STREET_ZOOM);
    if (distance === 0) {
      return;
    }
    if (!isAnimated || isMotionReduced || distance > MAX_ANIMATION_POINTS_AT_STREET_ZOOM) {
      moveTo({ lat, lng });
      return;
    }
    const durationMs = Math.max(MIN_ANIMATION_MS, Math.min(MAX_ANIMATION_MS, intervalMs));
    animator.startAnimation(moveTo, positionRef.current, { lat, lng }, durationMs);
    return () => {
      animator.stopAnimation(moveTo);
    };
  }, [animator, isAnimated, isMotionReduced, lat, lng, moveTo]);
}
