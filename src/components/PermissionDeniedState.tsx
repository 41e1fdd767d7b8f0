import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';

import Button from './Button';
import EmptyState, { type EmptyStateProps } from './EmptyState';

type PermissionDeniedStateProps = EmptyStateProps & {
  /** Opens the app's page in the phone's settings unless given. */
  onOpenSettings?: () => void;
};

export default function PermissionDeniedState({
  children,
  onOpenSettings = () => void Linking.openSettings(),
  ...stateProps
}: PermissionDeniedStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState {...stateProps}>
      <Button label={t('common.openSettings')} icon="settings-outline" onPress={onOpenSettings} />
      {children}
    </EmptyState>
  );
}
