import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../runtime/useRequiredContext';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';
import { Column } from './Layout';
import { RegisterSheetContext } from './Sheet';
import { Toast, type ToastMessage } from './Toast';

const ShowToastContext = createContext<((toast: ToastMessage) => void) | null>(null);
const SetConfirmationContext = createContext<((confirmation: Confirmation | null) => void) | null>(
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

export function useRequestConfirmation(): (confirmation: Confirmation) => void {
  return useRequiredContext(SetConfirmationContext, 'SetConfirmationContext');
}

/** Returns a function that closes the open confirmation, if any, without confirming it. */
export function useCancelConfirmation() {
  const setConfirmation = useRequiredContext(SetConfirmationContext, 'SetConfirmationContext');
  return () => setConfirmation(null);
}
