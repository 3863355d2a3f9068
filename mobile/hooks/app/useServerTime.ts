import { useEffect, useState } from 'react';
import { getServerTime } from '@/http/serverClock';

/** The server's time, updated every `intervalMs`. */
export function useServerTime(intervalMs: number): Date {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** `text` is `m:ss`. */
export function useCountdown(deadline: string): { secondsLeft: number; text: string } {
  const now = useServerTime(1000);
  const secondsLeft = Math.max(0, Math.ceil((Date.parse(deadline) - now.getTime()) / 1000));
  return { secondsLeft, text: `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}` };
}
