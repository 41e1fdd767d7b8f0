import type { ReactElement } from 'react';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslation } from '@/hooks/useTranslation';

import ConfirmDialog from './ConfirmDialog';

type DiscardGuardProps = {
  /** It must have rendered as false before the screen closes itself after a save. */
  hasUnsavedInput: boolean;
};

/** Asks before the back button, the back gesture or a link closes a screen with unsaved input. */
export default function DiscardGuard({ hasUnsavedInput }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const guard = useLeaveGuard(hasUnsavedInput);

  return (
    <ConfirmDialog
      isVisible={guard.isBlocking}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      confirmVariant="danger"
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.allowAction}
      onCancel={guard.cancelAction}
    />
  );
}
