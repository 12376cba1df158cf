import { useEffect, useState } from 'react';

import { useServices } from './use-services';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(
    () => clock.startTimer(intervalMs, () => setNow(clock.now())),
    [clock, intervalMs, now],
  );

  return now;
}
