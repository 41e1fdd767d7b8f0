import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/useTranslation';

import Button, { type ButtonVariant } from './Button';
import Dialog from './Dialog';
import type { DialogCardProps } from './DialogCard';

type ConfirmDialogProps = Omit<DialogCardProps, 'actions' | 'onDismiss'> & {
  isVisible: boolean;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  /** While the confirmed action runs, the dialog can be neither confirmed again nor cancelled. */
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export default function ConfirmDialog({
  confirmLabel,
  confirmVariant,
  cancelLabel,
  isBusy = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button label={confirmLabel} variant={confirmVariant} isBusy={isBusy} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="text"
        isDisabled={isBusy}
        onPress={onCancel}
      />
    </>
  );
  return <Dialog {...dialogProps} actions={actions} onDismiss={isBusy ? undefined : onCancel} />;
}
