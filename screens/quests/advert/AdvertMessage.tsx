import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Button from '@/components/Button';
import EmptyState, { type EmptyStateProps } from '@/components/EmptyState';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';

/** Replaces the player. `children` are the actions above "Back to quests". */
export default function AdvertMessage({ children, ...stateProps }: EmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyState isAnnounced {...stateProps}>
        {children}
        <Button
          label={t('quests.advert.back')}
          variant={children ? 'text' : 'primary'}
          onPress={navigation.goBack}
        />
      </EmptyState>
    </Screen>
  );
}
