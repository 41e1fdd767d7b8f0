import { AccessibilityInfo } from 'react-native';

import { useToastStore, type ToastType } from '@/stores/toastStore';

import { playHaptic } from './haptics';

/** Shows `text`, announces it to screen readers, and plays the haptic of a success or an error. */
export function showToast(type: ToastType, text: string, onPress?: () => void): void {
  useToastStore.setState({ toast: { type, text, onPress } });
  AccessibilityInfo.announceForAccessibility(text);
  if (type !== 'info') playHaptic(type);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
