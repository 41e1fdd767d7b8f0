import type { ReactElement } from 'react';

import Banner from '@/components/Banner';
import { useTranslation } from '@/hooks/useTranslation';

export default function NumberChangeWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      title={t('account.sms.warningTitle')}
      message={t('account.sms.warningMessage')}
    />
  );
}
