import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1_000;

/** Counts toward a deadline, so time spent in the SMS app, where timers pause, counts too. */
export function useCountdown(initialSeconds: number): {
  remainingSeconds: number;
  restartCountdown(seconds: number): void;
} {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadline - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  return {
    remainingSeconds,
    restartCountdown(seconds) {
      setDeadline(Date.now() + seconds * 1000);
      setRemainingSeconds(seconds);
    },
  };
}
