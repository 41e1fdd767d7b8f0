import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PermissionDeniedState from '@/components/PermissionDeniedState';
import Screen from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/usePermission';
import { useTranslation } from '@/hooks/useTranslation';

import Scanner from './Scanner';

export default function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { camera } = useServices();
  const { permission, requestPermission } = usePermission(camera);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  function handleEnterCode(): void {
    navigation.navigate('ShopCodeEntry');
  }

  const enterCodeButton = (
    <Button label={t('pay.scan.enterCode')} variant="outline" onPress={handleEnterCode} />
  );

  if (permission === 'undetermined' || permission === 'denied' || permission === 'blocked') {
    const texts = { title: t('pay.scan.permissionTitle'), artwork: 'camera' } as const;
    return (
      <Screen title={t('pay.scan.title')}>
        {permission === 'blocked' ? (
          <PermissionDeniedState
            {...texts}
            title={t('pay.scan.blockedTitle')}
            message={t('pay.scan.blockedMessage')}
          >
            {enterCodeButton}
          </PermissionDeniedState>
        ) : (
          <EmptyState {...texts} message={t('pay.scan.permissionMessage')}>
            <Button label={t('pay.scan.useCamera')} icon="camera" onPress={requestPermission} />
            {enterCodeButton}
          </EmptyState>
        )}
      </Screen>
    );
  }

  if (hasCameraFailed) {
    return (
      <Screen title={t('pay.scan.title')}>
        <EmptyState
          isAnnounced
          artwork="error"
          title={t('pay.scan.failedTitle')}
          message={t('pay.scan.failedMessage')}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => setHasCameraFailed(false)}
          />
          {enterCodeButton}
        </EmptyState>
      </Screen>
    );
  }

  const isActive = permission === 'granted' && isFocused && isForeground && isOnline;
  return (
    <Scanner
      // Each activation starts with the torch off and no code read.
      key={String(isActive)}
      isActive={isActive}
      onShopCode={(qrToken) => navigation.navigate('PaymentAmount', { qrToken })}
      onEnterCode={handleEnterCode}
      onError={() => setHasCameraFailed(true)}
    />
  );
}
