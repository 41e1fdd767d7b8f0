import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Button from '@/components/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { RefusedError } from '@services/apiClient';

import AdvertFrame from './AdvertFrame';
import AdvertMessage from './AdvertMessage';
import AdvertPlayback from './AdvertPlayback';

export default function AdvertScreen({ route }: RootScreenProps<'Advert'>): ReactElement {
  const { quest } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const { data: playback, error, mutate: startPlayback } = useApiMutation('startAdvertPlayback');

  useEffect(() => startPlayback({ quest }), [startPlayback, quest]);
  const handleRestart = () => startPlayback({ quest });

  if (error instanceof RefusedError) {
    return (
      <AdvertMessage
        artwork="video"
        title={t('quests.advert.cannotStart')}
        message={getErrorMessage(error)}
      />
    );
  }

  if (error) {
    return (
      <AdvertMessage
        artwork="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={handleRestart} />
      </AdvertMessage>
    );
  }

  if (!playback) {
    return (
      <AdvertFrame>
        <ActivityIndicator
          accessible
          size="large"
          color={colors.white}
          aria-label={t('common.loading')}
          style={StyleSheet.absoluteFill}
        />
      </AdvertFrame>
    );
  }

  return <AdvertPlayback key={playback.advertPlaybackId} {...playback} onRestart={handleRestart} />;
}
