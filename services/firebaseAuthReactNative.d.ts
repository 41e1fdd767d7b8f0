import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The SDK exports this function to React Native, but its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
