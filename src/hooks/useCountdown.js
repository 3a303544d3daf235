import { useEffect, useState } from 'react';

/** Returns the seconds left of `durationSeconds`, and a function that starts them again. */
export function useCountdown(durationSeconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  // Derived from the clock, because timers stop while the member reads the code in another app.
  const elapsedSeconds = Math.max(Math.floor((now - startedAt) / 1000), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
