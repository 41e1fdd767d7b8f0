import { useState, type ReactElement } from 'react';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import { useTranslation } from '@/hooks/useTranslation';

import TownContactButtons from './TownContactButtons';

export default function CodeTroubleHelp(): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <Button
        label={t('account.code.troubleTitle')}
        icon="help-circle-outline"
        variant="text"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <Banner
      isAnnounced
      title={t('account.code.troubleTitle')}
      message={t('account.code.troubleMessage')}
    >
      <TownContactButtons />
    </Banner>
  );
}
