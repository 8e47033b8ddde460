import { useCallback, useRef } from 'react';

import { useServices } from '@/stores/StoresProvider';

const COOLDOWN_MS = 600;

export type ActionGuard = (action: () => Promise<unknown>) => void;

/**
 * Returns a function that runs an action unless another is running or has just ended. A save ranks the
 * list again, so the second half of a double tap would land on the next price step or on another card.
 */
export function useActionGuard(): ActionGuard {
  const { clock } = useServices();
  const lastAction = useRef({ isRunning: false, endedAt: 0 });
  return useCallback(
    (action) => {
      const { isRunning, endedAt } = lastAction.current;
      // The absolute difference keeps a clock that is set back from blocking every action.
      if (isRunning || Math.abs(clock.now() - endedAt) < COOLDOWN_MS) return;
      lastAction.current.isRunning = true;
      void action().finally(() => {
        lastAction.current = { isRunning: false, endedAt: clock.now() };
      });
    },
    [clock],
  );
}
