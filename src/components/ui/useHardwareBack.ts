import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../runtime/useRuntime';

/** Handles Android's back button while mounted. The component mounted last takes precedence. */
export function useHardwareBack(onBack: () => void): void {
  const { services } = useRuntime();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => services.addBackButtonListener(() => handleBack()), [services]);
}
