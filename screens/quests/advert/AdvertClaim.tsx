import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import Button from '@/components/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useReconnect } from '@/hooks/useReconnect';
import { useTranslation } from '@/hooks/useTranslation';
import { playHaptic } from '@/utils/haptics';
import { isRefusedFor } from '@/utils/isRefusedFor';

import { QUESTS_QUERY_KEY } from '../useQuestsQuery';
import AdvertMessage from './AdvertMessage';
import AdvertReward from './AdvertReward';
import LeaveDialog from './LeaveDialog';

type AdvertClaimProps = { advertPlaybackId: string; onRestart: () => void };

/** Claims the key of a finished playback. A repeated claim never grants a second key. */
export default function AdvertClaim({
  advertPlaybackId,
  onRestart,
}: AdvertClaimProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const {
    data,
    error,
    mutate: claimKey,
  } = useApiMutation('claimAdvertKey', {
    onSuccess() {
      playHaptic('success');
      // The quests screen is then up to date by the time the member returns to it.
      void queryClient.refetchQueries({ queryKey: QUESTS_QUERY_KEY });
    },
    onError: () => playHaptic('error'),
  });
  const isExpired = isRefusedFor(error, 'playback_expired');
  const leaveGuard = useLeaveGuard(!data && !isExpired);

  useEffect(() => claimKey({ advertPlaybackId }), [claimKey, advertPlaybackId]);
  const handleRetry = () => claimKey({ advertPlaybackId });
  useReconnect(() => {
    if (error) handleRetry();
  });

  if (data) return <AdvertReward keyCount={data.wallet.keys} />;

  return (
    <AdvertMessage
      artwork={error ? 'error' : 'key'}
      title={t(error ? 'quests.advert.claimFailed' : 'quests.advert.thanks')}
      message={error ? getErrorMessage(error) : undefined}
    >
      {isExpired ? (
        <Button label={t('quests.advert.watchAgain')} icon="play" onPress={onRestart} />
      ) : (
        <Button
          label={t(error ? 'common.retry' : 'quests.advert.claiming')}
          icon="refresh"
          isBusy={!error}
          onPress={handleRetry}
        />
      )}
      <LeaveDialog
        guard={leaveGuard}
        title={t('quests.advert.unclaimedTitle')}
        message={t('quests.advert.unclaimedMessage')}
        stayLabel={t('quests.advert.stay')}
      />
    </AdvertMessage>
  );
}
