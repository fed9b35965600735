import { useEffect, useState } from 'react';

/** Runs `loadValue` once per mount. Null while it loads; a rejection reaches the error boundary. */
export function useLoadedValue<Value>(loadValue: () => Promise<Value>): Value | null {
  const [promise] = useState(loadValue);
  const [outcome, setOutcome] = useState<{ value: Value | null } | { error: unknown }>({
    value: null,
  });

  useEffect(() => {
    promise.then(
      (value) => setOutcome({ value }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [promise]);

  if ('error' in outcome) throw outcome.error;
  return outcome.value;
}
