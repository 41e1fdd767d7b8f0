import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/hooks/useTranslation';

import ConfirmDialog from './ConfirmDialog';

type DiscardGuardProps = {
  /** It must have rendered as false before the screen closes itself after a save. */
  hasUnsavedInput: boolean;
};

/** Asks before the back button, the back gesture or a link closes a screen with unsaved input. */
export default function DiscardGuard({ hasUnsavedInput }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  const handleDiscard = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      confirmVariant="danger"
      cancelLabel={t('common.discard.cancel')}
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
