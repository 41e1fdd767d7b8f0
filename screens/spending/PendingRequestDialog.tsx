import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import { usePendingRequest } from '@/hooks/usePendingRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { playHaptic } from '@/utils/haptics';
import type { PendingRequest, SpendingName } from '@services/pendingRequestService';
import type { SpendingOutcome } from '@services/spendingService';

import { createResultAction } from './createResultAction';
import NotSpentDialog from './NotSpentDialog';

/** Mounted while a member is signed in. Reports on a spending request that got no response. */
export default function PendingRequestDialog(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingRequest, isResolving, resolveRequest } = usePendingRequest(handleOutcome);
  const [wasCancelled, setWasCancelled] = useState(false);
  // Each attempt to spend or resolve yields a new object, and so opens the dialog again.
  const [dismissedRequest, setDismissedRequest] = useState<PendingRequest | null>(null);

  function handleOutcome(outcome: SpendingOutcome<SpendingName>): void {
    playHaptic(outcome.status === 'completed' ? 'success' : 'error');
    setWasCancelled(outcome.status === 'cancelled');
    if (outcome.status === 'completed') {
      navigation.dispatch(createResultAction(outcome.response));
    }
  }

  function handleDismiss(): void {
    setDismissedRequest(pendingRequest);
  }

  function handleOpenHistory(): void {
    handleDismiss();
    const currency = pendingRequest?.name === 'openTreasureBox' ? 'keys' : 'points';
    navigation.navigate('History', { currency });
  }

  if (wasCancelled) {
    return (
      <NotSpentDialog
        title={t('pay.pending.cancelledTitle')}
        reason={t('common.tryAgainLater')}
        onClose={() => setWasCancelled(false)}
      />
    );
  }

  if (!pendingRequest || pendingRequest === dismissedRequest) return null;

  const actions = (
    <>
      <Button
        label={t('pay.pending.retry')}
        icon="refresh"
        isBusy={isResolving}
        onPress={resolveRequest}
      />
      <Button label={t('pay.pending.openHistory')} variant="text" onPress={handleOpenHistory} />
    </>
  );

  return (
    <Dialog isVisible title={t('pay.pending.title')} actions={actions} onDismiss={handleDismiss}>
      <Banner
        isAnnounced
        maxFontSizeMultiplier={1.3}
        tone="warning"
        message={t(`pay.pending.warnings.${pendingRequest.name}`)}
      />
      <AppText align="center" maxFontSizeMultiplier={1.3}>
        {t('common.tryAgainLater')}
      </AppText>
    </Dialog>
  );
}
