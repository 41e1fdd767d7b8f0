import type { ReactElement } from 'react';

import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/hooks/useTranslation';

import { getNextKeyText } from './getNextKeyText';
import type { StepState } from './useSteps';

/** The distance to the next key, or what keeps the steps from being counted. */
export default function StepStatus({
  steps,
  access,
  error,
  syncSteps,
  requestPermission,
}: StepState): ReactElement {
  const { t } = useTranslation();
  const { pedometer } = useServices();
  const getErrorMessage = useErrorMessage();

  if (error) {
    return (
      <Banner
        tone="warning"
        isAnnounced
        title={t('quests.health.syncFailed')}
        message={getErrorMessage(error)}
      >
        <Button size="small" label={t('common.retry')} icon="refresh" onPress={syncSteps} />
      </Banner>
    );
  }

  switch (access) {
    case 'undetermined':
      return (
        <Banner icon="footsteps" message={t('quests.health.permissionPrompt')}>
          <Button size="small" label={t('quests.health.allow')} onPress={requestPermission} />
        </Banner>
      );
    case 'denied':
    case 'blocked':
      return (
        <Banner
          tone="warning"
          title={t('quests.health.deniedTitle')}
          message={t('quests.health.deniedMessage')}
        >
          {access === 'denied' && (
            <Button size="small" label={t('quests.health.allow')} onPress={requestPermission} />
          )}
          <Button
            size="small"
            variant={access === 'denied' ? 'outline' : 'primary'}
            label={t('common.openSettings')}
            icon="settings-outline"
            onPress={() => pedometer.openSettings()}
          />
        </Banner>
      );
    case 'unavailable':
      return (
        <Banner
          tone="neutral"
          title={t('quests.health.noSensor')}
          message={t('quests.health.noSensorHint')}
        />
      );
    case 'foregroundOnly':
      return (
        <Banner
          title={t('quests.health.foregroundOnly')}
          message={t('quests.health.foregroundOnlyHint')}
        />
      );
    default:
      return (
        <AppText variant="secondary" color="textSecondary" align="center">
          {getNextKeyText(steps, t)}
        </AppText>
      );
  }
}
