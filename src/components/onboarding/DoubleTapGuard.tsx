import { useEffect, useState, type ReactNode } from 'react';
import { Column } from '../ui/Layout';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores touches just after mounting, so that a double tap cannot answer an unseen question. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column fill style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}>
      {children}
    </Column>
  );
}
