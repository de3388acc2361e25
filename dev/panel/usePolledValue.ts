import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** `getValue` must keep its identity between renders. */
export function usePolledValue<Value>(getValue: () => Value): Value {
  const [value, setValue] = useState(getValue);

  useEffect(() => {
    const timer = setInterval(() => setValue(getValue()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getValue]);

  return value;
}
