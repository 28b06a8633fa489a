import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Starts on mount. It follows the clock, so time spent in another app counts. */
export function useCountdown(totalSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(() => Date.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < totalSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startedAt) / 1000)),
      500,
    );
    return () => clearInterval(timer);
  }, [isRunning, startedAt]);

  return {
    remainingSeconds: Math.max(0, totalSeconds - elapsedSeconds),
    restartCountdown() {
      setStartedAt(Date.now());
      setElapsedSeconds(0);
    },
  };
}
