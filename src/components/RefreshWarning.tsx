import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';

import Banner from './Banner';
import Button from './Button';

type RefreshWarningProps = { isRetrying: boolean; onRetry: () => void };

/** Stands above data that is still shown after its refresh failed. */
export default function RefreshWarning({ isRetrying, onRetry }: RefreshWarningProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner isAnnounced tone="warning" message={t('common.refreshFailed')}>
      <Button
        label={t('common.refresh')}
        icon="refresh"
        variant="outline"
        size="small"
        isBusy={isRetrying}
        style={styles.button}
        onPress={onRetry}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
