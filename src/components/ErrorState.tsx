import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';

import Button from './Button';
import EmptyState from './EmptyState';

type ErrorStateProps = { message: string; isRetrying?: boolean; onRetry: () => void };

export default function ErrorState({
  message,
  isRetrying,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState artwork="error" title={t('common.loadFailed')} message={message}>
      <Button label={t('common.retry')} icon="refresh" isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
