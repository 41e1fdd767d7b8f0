import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import { useTranslation } from '@/hooks/useTranslation';

import type { PositionReading } from './usePosition';

type LocationBannerProps = {
  status: PositionReading['status'] | undefined;
  onRequestPosition: () => void;
};

/** Shows only while the member has to do something before a position can be read. */
export default function LocationBanner({
  status,
  onRequestPosition,
}: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation();

  switch (status) {
    case 'undetermined':
      return (
        <Banner icon="navigate" message={t('quests.location.prompt')}>
          <Button size="small" label={t('quests.location.allow')} onPress={onRequestPosition} />
        </Banner>
      );
    case 'denied':
    case 'blocked':
      return (
        <Banner
          tone="warning"
          title={t('quests.location.needed')}
          message={t('quests.location.neededHint')}
        >
          <Button
            size="small"
            label={t('common.openSettings')}
            icon="settings-outline"
            onPress={() => Linking.openSettings()}
          />
        </Banner>
      );
    case 'disabled':
      return (
        <Banner
          tone="warning"
          title={t('quests.location.disabled')}
          message={t('quests.location.disabledHint')}
        />
      );
    default:
      return null;
  }
}
