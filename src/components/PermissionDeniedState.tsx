import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';

import Button from './Button';
import EmptyState, { type EmptyStateProps } from './EmptyState';

export default function PermissionDeniedState({
  children,
  ...stateProps
}: EmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState {...stateProps}>
      <Button
        label={t('common.openSettings')}
        icon="settings-outline"
        onPress={() => void Linking.openSettings()}
      />
      {children}
    </EmptyState>
  );
}
