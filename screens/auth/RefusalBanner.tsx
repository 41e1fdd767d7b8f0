import type { ReactElement } from 'react';

import Banner from '@/components/Banner';
import { useTranslation } from '@/hooks/useTranslation';
import type { RefusalDetails } from '@contract/refusals';

import TownContactButtons from './TownContactButtons';

type RefusalBannerProps = { refusal: RefusalDetails };

/** Says why the server ended or refused a session, and what the member can do about it. */
export default function RefusalBanner({ refusal }: RefusalBannerProps): ReactElement {
  const { t } = useTranslation();

  if (refusal.reason === 'session_replaced') {
    return (
      <Banner
        isAnnounced
        tone="warning"
        icon="phone-portrait-outline"
        title={refusal.message}
        message={t('auth.signIn.movedAdvice')}
      />
    );
  }

  return (
    <Banner tone="danger" message={refusal.message}>
      {refusal.reason === 'account_frozen' && <TownContactButtons />}
    </Banner>
  );
}
