import { useRef } from 'react';

import { showToast, type ToastName } from '../services/showToast';

/**
 * Returns a function that runs one command at a time: a call is ignored while another is pending,
 * and a rejection shows the toast `failureToastName` and is not retried.
 */
export function useCommandRunner(failureToastName: ToastName = 'saveFailed') {
  const isPendingRef = useRef(false);

  return async function runCommand(command: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await command();
    } catch {
      showToast(failureToastName);
    } finally {
      isPendingRef.current = false;
    }
  };
}
