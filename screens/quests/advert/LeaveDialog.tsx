import type { ReactElement } from 'react';

import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslation } from '@/hooks/useTranslation';

type LeaveDialogProps = { guard: LeaveGuard; title: string; message: string; stayLabel: string };

/** Staying keeps the key, so it is the main button and also the result of dismissing the dialog. */
export default function LeaveDialog({
  guard,
  title,
  message,
  stayLabel,
}: LeaveDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button label={stayLabel} onPress={guard.cancelAction} />
      <Button label={t('quests.advert.leave')} variant="text" onPress={guard.allowAction} />
    </>
  );

  return (
    <Dialog
      isVisible={guard.isBlocking}
      artwork="key"
      title={title}
      message={message}
      actions={actions}
      onDismiss={guard.cancelAction}
    />
  );
}
