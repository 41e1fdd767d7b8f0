import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onActivation` each time the app becomes active again, such as on return from Settings. */
export function useAppActivation(onActivation: () => void): void {
  const handleActivation = useEffectEvent(onActivation);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleActivation();
    });
    return () => subscription.remove();
  }, []);
}
