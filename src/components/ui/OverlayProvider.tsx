import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useRequiredContext } from '../runtime/useRequiredContext';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';
import { Column } from './Layout';
import { RegisterSheetContext } from './Sheet';
import { Toast, type ToastMessage } from './Toast';
import { useIsScreenFocused } from './useIsScreenFocused';

const ShowToastContext = createContext<((toast: ToastMessage) => void) | null>(null);
const SetConfirmationContext = createContext<Dispatch<SetStateAction<Confirmation | null>> | null>(
  null,
);

/** Hosts what is drawn above the screens: sheets, the confirmation and the toast. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <ShowToastContext value={setToast}>
      <SetConfirmationContext value={setConfirmation}>
        <RegisterSheetContext value={registerSheet}>
          <PortalProvider>
            <Column fill collapsable={false} aria-hidden={openSheetCount > 0}>
              {children}
            </Column>
            {confirmation && (
              <ConfirmSheet confirmation={confirmation} onClose={() => setConfirmation(null)} />
            )}
          </PortalProvider>
        </RegisterSheetContext>
      </SetConfirmationContext>
      {toast && <Toast toast={toast} onClose={() => setToast(null)} />}
    </ShowToastContext>
  );
}

export function useShowToast() {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

/** The confirmation closes unanswered when the caller unmounts or its screen loses focus. */
export function useRequestConfirmation() {
  const setConfirmation = useRequiredContext(SetConfirmationContext, 'SetConfirmationContext');
  const isScreenFocused = useIsScreenFocused();
  const requestedRef = useRef<Confirmation | null>(null);

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    return () => setConfirmation((current) => (current === requestedRef.current ? null : current));
  }, [isScreenFocused, setConfirmation]);

  return function requestConfirmation(confirmation: Confirmation) {
    requestedRef.current = confirmation;
    setConfirmation(confirmation);
  };
}
