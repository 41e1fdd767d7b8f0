import { useState, type ReactElement } from 'react';

import Button from '@/components/Button';
import { useServerNow } from '@/hooks/useServerNow';
import { useTranslation } from '@/hooks/useTranslation';

type ResendButtonProps = {
  /** Counted from when the button mounts. */
  delaySeconds: number;
  onPress: () => void;
};

export default function ResendButton({ delaySeconds, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  // Compares times instead of counting ticks, which stop while the member reads the SMS.
  const nowMs = useServerNow();
  const [mountedAtMs] = useState(nowMs);
  const seconds = delaySeconds - Math.round((nowMs - mountedAtMs) / 1000);
  const isWaiting = seconds > 0;

  return (
    <Button
      label={isWaiting ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
      variant="outline"
      isDisabled={isWaiting}
      onPress={onPress}
    />
  );
}
