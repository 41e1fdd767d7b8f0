import type { ReactElement } from 'react';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ConfirmDialog from '@/components/ConfirmDialog';
import Dialog from '@/components/Dialog';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPoints } from '@/utils/formatNumber';
import type { Wallet } from '@contract/ledger';
import { leaveSession } from '@services/authService';

type DeletionDialogProps = { wallet: Wallet; onCancel: () => void };

/** Stays open after a failure: confirming again resumes the deletion without another sign-in. */
export default function DeletionDialog({ wallet, onCancel }: DeletionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const getErrorMessage = useErrorMessage();
  const deletion = useApiMutation('deleteAccount');
  // The modal is already open, so a screen reader does not move to the new dialog by itself.
  useAnnouncement(deletion.isSuccess ? t('account.deletion.deleted') : undefined);

  const handleClose = () => leaveSession(firebase);

  if (deletion.isSuccess) {
    return (
      <Dialog
        isVisible
        artwork="heart"
        title={t('account.deletion.deleted')}
        message={t('account.deletion.farewell')}
        actions={<Button label={t('common.close')} onPress={handleClose} />}
        onDismiss={handleClose}
      />
    );
  }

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
      onConfirm={() => deletion.mutate({})}
      onCancel={onCancel}
    >
      {deletion.error && (
        <Banner
          tone="danger"
          message={getErrorMessage(deletion.error)}
          maxFontSizeMultiplier={1.5}
        />
      )}
    </ConfirmDialog>
  );
}
