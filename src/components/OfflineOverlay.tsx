import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useTranslation } from '@/hooks/useTranslation';

import Banner from './Banner';
import Button from './Button';
import FullScreenMessage from './FullScreenMessage';

export default function OfflineOverlay(): ReactElement {
  const { t } = useTranslation();
  const { network } = useServices();
  const retry = useMutation({ mutationFn: () => network.refresh() });
  useEffect(() => Keyboard.dismiss(), []);

  // A retry that finds a connection unmounts this overlay.
  const hasRetryFailed = retry.isSuccess || retry.isError;

  return (
    <FullScreenMessage
      artwork="offline"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    >
      {hasRetryFailed && <Banner tone="danger" message={t('common.offline.stillOffline')} />}
      <Button
        label={t('common.retry')}
        icon="refresh"
        isBusy={retry.isPending}
        onPress={retry.mutate}
      />
    </FullScreenMessage>
  );
}
