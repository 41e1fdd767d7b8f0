import type { ReactElement } from 'react';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import { useTranslation } from '@/hooks/useTranslation';

type NotSpentDialogProps = {
  title: string;
  /** Says what was kept, if that is not the point balance. */
  message?: string;
  reason: string;
  onClose: () => void;
};

/** Only for a request that certainly did not commit, because it promises an unchanged balance. */
export default function NotSpentDialog({
  title,
  message,
  reason,
  onClose,
}: NotSpentDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible
      artwork="error"
      title={title}
      message={message ?? t('pay.balanceUnchanged')}
      actions={<Button label={t('common.close')} onPress={onClose} />}
      onDismiss={onClose}
    >
      <Banner tone="danger" message={reason} />
    </Dialog>
  );
}
