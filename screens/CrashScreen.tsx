import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import Button from '@/components/Button';
import FullScreenMessage from '@/components/FullScreenMessage';
import { useTranslation } from '@/hooks/useTranslation';

/** Replaces the app after a rendering error. Retry mounts it again from the saved sign-in. */
export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FullScreenMessage
      artwork="error"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={resetErrorBoundary} />
    </FullScreenMessage>
  );
}
