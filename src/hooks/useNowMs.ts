import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 30_000;

/** The current time, updated twice a minute and on return to the foreground. */
export function useNowMs(): number {
  const { clock, lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    const updateNow = () => setNowMs(clock.getNowMs());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribeToChanges(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return nowMs;
}
