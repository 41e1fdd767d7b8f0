import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { usePreferencesStore } from '@/stores/preferencesStore';

/** True once the icon font and the saved preferences have loaded. The app can run without either. */
export function useAppResources(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const resources = [loadAsync(Ionicons.font), usePreferencesStore.persist.rehydrate()];
    void Promise.allSettled(resources).then(() => setIsLoaded(true));
  }, []);

  return isLoaded;
}
