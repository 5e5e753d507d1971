import { type RefObject, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Camera, EdgePadding, MapViewHandle } from '../../platform/map/types';

const MAX_ANIMATION_DURATION_MS = 700;

/** Sends camera commands to the native map, and repeats those that it would lose. */
export function useCameraCommands(mapRef: RefObject<MapViewHandle | null>, padding: EdgePadding) {
  const isMotionReduced = useReducedMotion();
  const isReadyRef = useRef(false);
  const lastCommandRef = useRef<{ camera: Partial<Camera>; sentAtMs: number }>(null);

  // On Android a change of padding stops a camera animation where it is.
  useEffect(() => {
    const command = lastCommandRef.current;
    if (
      isReadyRef.current &&
      command &&
      Date.now() - command.sentAtMs < MAX_ANIMATION_DURATION_MS
    ) {
      mapRef.current?.setCamera(command.camera);
    }
  }, [mapRef, padding]);

  function applyCamera(camera: Partial<Camera>, isAnimated = true) {
    lastCommandRef.current = { camera, sentAtMs: Date.now() };
    if (isReadyRef.current) {
      mapRef.current?.[isAnimated && !isMotionReduced ? 'animateCamera' : 'setCamera'](camera);
    }
  }

  /** The native map ignores commands until it is ready. */
  function handleMapReady() {
    if (!isReadyRef.current && lastCommandRef.current) {
      mapRef.current?.setCamera(lastCommandRef.current.camera);
    }
    isReadyRef.current = true;
  }

  return { applyCamera, handleMapReady };
}
