import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../runtime/useRuntime';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Handles Android's back button while its screen has focus. The latest handler takes precedence. */
export function useHardwareBack(onBack: () => void): void {
  const { services } = useRuntime();
  const isScreenFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isScreenFocused) return undefined;
    return services.addBackButtonListener(() => handleBack());
  }, [isScreenFocused, services]);
}
