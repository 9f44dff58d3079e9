import { useEffect, useState } from 'react';
import { elapsedMs, useDelivery } from '@/stores/preaching';

/** More often than the display changes, so that no second is skipped. */
const TICK_MS = 500;

export function useTimer() {
  const runningSince = useDelivery((delivery) => delivery.runningSince);
  const bankedMs = useDelivery((delivery) => delivery.bankedMs);
  const [now, setNow] = useState(Date.now);
  const running = runningSince !== null;

  useEffect(() => {
    if (!running) return;
    const ticking = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, [running]);

  const seconds = Math.floor(elapsedMs({ runningSince, bankedMs }, now) / 1000);
  return { running, started: running || bankedMs > 0, seconds };
}
