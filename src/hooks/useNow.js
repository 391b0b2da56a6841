import {useEffect, useState} from 'react';

/**
 * @param {number} intervalMs
 * @returns {number} The epoch time in milliseconds, refreshed every `intervalMs`.
 */
export function useNow(intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
