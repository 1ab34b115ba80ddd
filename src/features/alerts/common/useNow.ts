import { useEffect, useState } from 'react';

/** Returns the time in milliseconds, and re-renders every `intervalMs` until `stopTime`. */
export function useNow(intervalMs: number, stopTime = Infinity): number {
  const [now, setNow] = useState(Date.now);
  const isRunning = now < stopTime;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isRunning]);

  return now;
}
