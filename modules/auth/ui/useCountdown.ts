import { useEffect, useState } from 'react';

const from = (seconds: number) => ({ left: seconds, endsAt: Date.now() + seconds * 1000 });

/** Seconds left, and a way to start again. It reads the clock, as timers pause in the background. */
export function useCountdown(initialSeconds = 0) {
  const [{ left, endsAt }, setCountdown] = useState(() => from(initialSeconds));
  const running = left > 0;

  useEffect(() => {
    if (!running) return;
    const tick = () =>
      setCountdown({ endsAt, left: Math.max(0, Math.round((endsAt - Date.now()) / 1000)) });
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [running, endsAt]);

  return [left, (seconds: number) => setCountdown(from(seconds))] as const;
}
