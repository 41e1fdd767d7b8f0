import { useState, type ReactElement } from 'react';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ConfirmDialog from '@/components/ConfirmDialog';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSignOut } from '@/hooks/useSignOut';
import { useTranslation } from '@/hooks/useTranslation';

export default function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleCancel = () => {
    setIsConfirming(false);
    signOut.reset();
  };

  return (
    <>
      <Button
        label={t('menu.signOut.label')}
        icon="log-out-outline"
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        artwork="key"
        title={t('menu.signOut.title')}
        // With large text, the message would push the error out of view.
        message={signOut.error ? undefined : t('menu.signOut.message')}
        confirmLabel={t('menu.signOut.label')}
        isBusy={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={handleCancel}
      >
        {signOut.error && <Banner tone="danger" message={getErrorMessage(signOut.error)} />}
      </ConfirmDialog>
    </>
  );
}
