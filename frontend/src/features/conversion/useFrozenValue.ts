import { useState } from 'react';

type RunFrozen = (write: () => Promise<unknown>) => Promise<void>;

/**
 * Returns `value`, and a function that runs a write with the value frozen. It stays frozen after a
 * success, so that a closing screen does not show a preview of its own result.
 */
export function useFrozenValue<Value extends object>(value: Value): [Value, RunFrozen] {
  const [frozenValue, setFrozenValue] = useState<Value | null>(null);

  async function runFrozen(write: () => Promise<unknown>): Promise<void> {
    setFrozenValue(value);
    try {
      await write();
    } catch (error) {
      setFrozenValue(null);
      throw error;
    }
  }

  return [frozenValue ?? value, runFrozen];
}
