import { useId, useLayoutEffect } from 'react';

import { useDialogRegistry } from '@/contexts/DialogContext';

import DialogCard, { type DialogCardProps } from './DialogCard';

type DialogProps = DialogCardProps & { isVisible: boolean };

/**
 * A portal: `OverlayProvider` draws the content, which therefore sees the app's contexts but not
 * those of the screen, such as its route.
 */
export default function Dialog({ isVisible, ...cardProps }: DialogProps): null {
  const id = useId();
  const { putDialog, removeDialog } = useDialogRegistry();

  useLayoutEffect(() => {
    if (!isVisible) return;
    putDialog({ id, content: <DialogCard {...cardProps} />, onDismiss: cardProps.onDismiss });
  });

  useLayoutEffect(() => {
    if (isVisible) return () => removeDialog(id);
  }, [id, isVisible, removeDialog]);

  return null;
}
