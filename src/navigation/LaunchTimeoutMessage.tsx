import { useEffect, useState, type ReactElement } from 'react';

import FullScreenMessage from '@/components/FullScreenMessage';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { REQUEST_TIMEOUT_MS } from '@services/timeout';

/**
 * Replaces the splash screen when restoring the session takes too long. Firebase Auth first reloads
 * the saved user, with a fixed timeout of 60 seconds. That request can be neither cancelled nor
 * repeated, so there is no Retry: the first screen opens when the request ends, even in failure.
 */
export default function LaunchTimeoutMessage(): ReactElement | null {
  const { t } = useTranslation();
  const isRestoring = useSession().status === 'restoring';
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isRestoring) return;
    const timer = setTimeout(() => setHasTimedOut(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRestoring]);

  if (!isRestoring || !hasTimedOut) return null;

  return (
    <FullScreenMessage
      artwork="offline"
      title={t('common.tryAgainLater')}
      message={t('common.offline.message')}
    />
  );
}
