import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useToastStore } from '@/stores/toastStore';
import { spacing } from '@/theme';
import { hideToast } from '@/utils/toast';

import ToastCard from './ToastCard';

// Longer than the library's 4 seconds, for members who read slowly.
const VISIBILITY_MS = 6000;

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (toast) Toast.show({ type: 'card', onHide: hideToast });
  }, [toast]);

  const config: ToastConfig = {
    card: ({ hide }) => toast && <ToastCard toast={toast} onClose={hide} />,
  };

  return (
    <Toast
      type="card"
      config={config}
      topOffset={insets.top + spacing.sm}
      visibilityTime={VISIBILITY_MS}
    />
  );
}
