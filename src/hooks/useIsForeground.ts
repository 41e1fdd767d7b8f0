import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while the app is in the background. A system prompt on iOS does not count as that. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}
