import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import Banner from '@/components/Banner';
import ConfirmDialog from '@/components/ConfirmDialog';
import { useServices } from '@/contexts/ServicesContext';
import { useApi } from '@/hooks/useApi';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPoints } from '@/utils/formatNumber';
import { showToast } from '@/utils/toast';
import type { Wallet } from '@contract/ledger';
import { leaveSession } from '@services/authService';

type DeletionDialogProps = { wallet: Wallet; onCancel: () => void };

/** Stays open after a failure: confirming again resumes the deletion without another sign-in. */
export default function DeletionDialog({ wallet, onCancel }: DeletionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const callApi = useApi();
  const getErrorMessage = useErrorMessage();
  const deletion = useMutation({
    mutationFn: async () => {
      await callApi('deleteAccount', {});
      await leaveSession(firebase);
      showToast('success', t('account.deletion.deleted'));
    },
  });

  return (
    <ConfirmDialog
      isVisible
      artwork="error"
      title={t('account.deletion.confirmTitle')}
      message={t('account.deletion.confirmMessage', {
        points: formatPoints(wallet.points),
        keys: t('common.keyCount', { count: wallet.keys }),
      })}
      confirmLabel={t('account.deletion.confirm')}
      confirmVariant="danger"
      cancelLabel={t('account.deletion.cancel')}
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onCancel}
    >
      {deletion.error && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
    </ConfirmDialog>
  );
}
