import { useEffect, useState } from 'react';

import { getServerTime } from '../../services/serverClock';

/** Returns the server's time in epoch milliseconds and re-renders every `intervalMs`. Use it in leaf components. */
export function useServerTime(intervalMs = 1000) {
  const [time, setTime] = useState(getServerTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return time;
}

/** Returns the whole seconds until the ISO instant `deadline`, and 0 after it. */
export function useRemainingSeconds(deadline) {
  return Math.max(0, Math.ceil((Date.parse(deadline) - useServerTime()) / 1000));
}
