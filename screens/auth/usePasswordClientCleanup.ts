import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { leavePasswordClient } from '@services/authService';

/** Discards an unfinished password sign-in when the screen closes. */
export function usePasswordClientCleanup(): void {
  const { firebase } = useServices();
  useEffect(() => () => void leavePasswordClient(firebase), [firebase]);
}
