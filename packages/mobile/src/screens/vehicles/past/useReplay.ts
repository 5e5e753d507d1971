import { useEffect, useState } from 'react';

const REPLAY_DURATION_MS = 30_000;
const FRAME_INTERVAL_MS = 100;

/** Playback through a trip, as a fraction from 0 to 1. It opens at the end, on the whole trace. */
export function useReplay() {
  const [{ fraction, isPlaying }, setState] = useState({ fraction: 1, isPlaying: false });

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timer = setInterval(() => {
      setState(state => {
        const nextFraction = Math.min(1, state.fraction + FRAME_INTERVAL_MS / REPLAY_DURATION_MS);
        return { fraction: nextFraction, isPlaying: nextFraction < 1 };
      });
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return {
    fraction,
    isPlaying,
    togglePlayback: () =>
      setState({ fraction: fraction === 1 ? 0 : fraction, isPlaying: !isPlaying }),
    pausePlayback: () => setState({ fraction, isPlaying: false }),
    seekTo: (nextFraction: number) => setState(state => ({ ...state, fraction: nextFraction })),
  };
}

export type Replay = ReturnType<typeof useReplay>;
