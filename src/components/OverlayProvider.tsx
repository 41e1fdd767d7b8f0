import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Modal, StyleSheet, View } from 'react-native';

import { DialogContext, type DialogRegistry, type OpenDialog } from '@/contexts/DialogContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hideToast } from '@/utils/toast';

import OfflineOverlay from './OfflineOverlay';
import ToastHost from './ToastHost';

type OverlayProviderProps = { children: ReactNode };

/**
 * Draws the dialogs, the offline overlay and the toast, in that order, above every screen.
 * iOS cannot present two sibling modals, so this is the app's only `Modal`, and no route may use a
 * modal `presentation`.
 */
export default function OverlayProvider({ children }: OverlayProviderProps): ReactElement {
  const isOnline = useIsOnline();
  const [dialogs, setDialogs] = useState<OpenDialog[]>([]);
  useEffect(() => hideToast, []);

  const registry = useMemo<DialogRegistry>(
    () => ({
      putDialog: (dialog) =>
        setDialogs((current) => {
          const index = current.findIndex(({ id }) => id === dialog.id);
          if (index === -1) return [...current, dialog];
          return current.map((other) => (other.id === dialog.id ? dialog : other));
        }),
      removeDialog: (id) => setDialogs((current) => current.filter((dialog) => dialog.id !== id)),
    }),
    [],
  );

  const activeDialog = isOnline ? dialogs.at(-1) : undefined;
  const isModalOpen = !isOnline || dialogs.length > 0;

  // An open Modal takes Android's back button from the navigator and from the system.
  function handleBackPress(): void {
    if (isOnline) activeDialog?.onDismiss?.();
    else BackHandler.exitApp();
  }

  return (
    <DialogContext value={registry}>
      {children}
      {isModalOpen ? (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={handleBackPress}
        >
          {/* A covered dialog stays mounted, so that it keeps what the member typed. */}
          {dialogs.map((dialog) => (
            <View
              key={dialog.id}
              style={[StyleSheet.absoluteFill, dialog !== activeDialog && styles.covered]}
            >
              {dialog.content}
            </View>
          ))}
          {!isOnline && <OfflineOverlay />}
          <ToastHost />
        </Modal>
      ) : (
        <ToastHost />
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  covered: { display: 'none' },
});
