import { useEffect, useState } from 'react';

/**
 * Runs `loadValue` at mount and `releaseValue` at unmount, also if the load ends after it. Fast
 * Refresh repeats both. Null while it loads; a rejection reaches the error boundary.
 */
export function useLoadedValue<Value>(
  loadValue: () => Promise<Value>,
  releaseValue?: (value: Value) => void,
): Value | null {
  const [callbacks] = useState({ loadValue, releaseValue });
  const [outcome, setOutcome] = useState<PromiseSettledResult<Value> | null>(null);

  useEffect(() => {
    const settlement = Promise.allSettled([callbacks.loadValue()]);
    void settlement.then(([result]) => setOutcome(result));
    return () => {
      void settlement.then(([result]) => {
        setOutcome((currentOutcome) => (currentOutcome === result ? null : currentOutcome));
        if (result.status === 'fulfilled') callbacks.releaseValue?.(result.value);
      });
    };
  }, [callbacks]);

  if (outcome?.status === 'rejected') throw outcome.reason;
  return outcome && outcome.value;
}
