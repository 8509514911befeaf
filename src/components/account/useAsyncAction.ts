import { attemptAsync } from 'es-toolkit';
import { useState } from 'react';

export interface AsyncAction {
  run: () => Promise<void>;
  isRunning: boolean;
  /** Describes the failure of the last run. */
  errorMessage: string | null;
}

export function useAsyncAction(
  action: () => Promise<void>,
  describeFailure: (error: unknown) => string,
): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(): Promise<void> {
    setIsRunning(true);
    setErrorMessage(null);
    const [error] = await attemptAsync(action);
    setIsRunning(false);
    if (error) setErrorMessage(describeFailure(error));
  }

  return { run, isRunning, errorMessage };
}
