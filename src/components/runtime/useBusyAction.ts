import { useState } from 'react';
import { useRunAction, type Action } from './useRunAction';

/** `useRunAction` for a control that shows progress: `isBusy` is true while the action runs. */
export function useBusyAction() {
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);

  async function runBusyAction(action: Action, errorMessage?: string): Promise<boolean> {
    setIsBusy(true);
    const hasSucceeded = await runAction(action, errorMessage);
    setIsBusy(false);
    return hasSucceeded;
  }

  return { isBusy, runBusyAction };
}
