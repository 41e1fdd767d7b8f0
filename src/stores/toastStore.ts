import { create } from 'zustand';

export type ToastType = 'success' | 'error' | 'info';

export type ToastMessage = { type: ToastType; text: string; onPress?: () => void };

/** The toast is kept outside `ToastHost`, so that it outlasts a dialog that opens or closes. */
export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));
