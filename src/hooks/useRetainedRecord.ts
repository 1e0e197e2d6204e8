import { useState } from 'react';

export type RunRemoval = (removeAndClose: () => Promise<void>) => Promise<void>;

/**
 * For a screen that removes its own `record` and then closes. The store changes
 * first, so while a removal runs this returns the record from before it, and
 * the screen does not render its not-found state.
 */
export function useRetainedRecord<Value>(record: Value): [Value, RunRemoval] {
  const [retainedRecord, setRetainedRecord] = useState<Value>();

  const runRemoval: RunRemoval = removeAndClose => {
    setRetainedRecord(record);
    return removeAndClose().finally(() => setRetainedRecord(undefined));
  };

  return [retainedRecord ?? record, runRemoval];
}
