import { createContext, useContext, type ReactElement } from 'react';

export type OpenDialog = { id: string; content: ReactElement; onDismiss?: () => void };

export type DialogRegistry = {
  /** Opens the dialog, or updates the open one with the same `id`. */
  putDialog: (dialog: OpenDialog) => void;
  removeDialog: (id: string) => void;
};

export const DialogContext = createContext<DialogRegistry | null>(null);

export function useDialogRegistry(): DialogRegistry {
  const registry = useContext(DialogContext);
  if (!registry) throw new Error('useDialogRegistry was called outside OverlayProvider');
  return registry;
}
