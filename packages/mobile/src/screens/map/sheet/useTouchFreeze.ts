import { useMemo, useRef } from 'react';

/** Covers the momentum of a scroll and the time to aim the next tap. */
const FREEZE_AFTER_TOUCH_MS = 3000;

/** Tells whether a list is being touched, so that it can postpone reordering. */
export function useTouchFreeze() {
  const frozenUntilMsRef = useRef(0);

  return useMemo(
    () => ({
      isFrozen: () => Date.now() < frozenUntilMsRef.current,
      freeze: () => {
        frozenUntilMsRef.current = Infinity;
      },
      scheduleUnfreeze: () => {
        frozenUntilMsRef.current = Date.now() + FREEZE_AFTER_TOUCH_MS;
      },
    }),
    [],
  );
}
