import { useMemo, useRef } from 'react';

/** Covers the momentum of a scroll and the time to aim the next tap. */
const FREEZE_AFTER_TOUCH_MS = 3000;

/** Tells whether a list is being touched, so that it can postpone reordering. */
export function useTouchFreeze() {
  const frozenUntilMsRef = useRef(0);

  return useMemo(() => {
    const freeze = () => {
      frozenUntilMsRef.current = Infinity;
    };
    const scheduleUnfreeze = () => {
      frozenUntilMsRef.current = Date.now() + FREEZE_AFTER_TOUCH_MS;
    };
    return {
      isFrozen: () => Date.now() < frozenUntilMsRef.current,
      touchHandlers: {
        onTouchStart: freeze,
        onTouchEnd: scheduleUnfreeze,
        onTouchCancel: scheduleUnfreeze,
      },
      // A native scroll cancels the touch, and reports the finger through these.
      scrollHandlers: { onScrollBeginDrag: freeze, onScrollEndDrag: scheduleUnfreeze },
    };
  }, []);
}
