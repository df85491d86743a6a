import { useRef, useState } from 'react';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { showToast } from '../ui/toast';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call made while the action is running is ignored. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  /** The translated reason for the latest failure, until the next run. */
  errorMessage: string | undefined;
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}

/** Runs a user's action once at a time. With `inline`, the caller shows `errorMessage` itself. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (errorDisplay === 'toast') showErrorToast(error);
      else setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage };
}
