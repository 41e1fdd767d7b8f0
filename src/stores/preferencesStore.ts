import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/theme';
import type { Locale } from '@contract/primitives';

export type Preferences = { theme: ColorScheme | 'system'; language: Locale | 'system' };

/** Change a preference with `usePreferencesStore.setState`, which also saves it. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // `useAppResources` loads them while the splash screen shows.
    skipHydration: true,
  }),
);
