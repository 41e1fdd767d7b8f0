import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ConfirmDialog from '@/components/ConfirmDialog';
import Dialog from '@/components/Dialog';
import { useTranslation } from '@/hooks/useTranslation';
import type { TranslationKey } from '@/translations/translate';

import KeyReward from '../KeyReward';
import type { CheckIn } from './useCheckIn';

/** The refusals that another try from a better position can overcome. */
const POSITION_REFUSAL_TITLES: Partial<Record<string, TranslationKey>> = {
  spot_too_far: 'quests.checkIn.tooFar',
  accuracy_too_low: 'quests.checkIn.poorAccuracy',
};

type CheckInDialogProps = { checkIn: CheckIn };

export default function CheckInDialog({ checkIn }: CheckInDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { result, retryCheckIn, clearResult } = checkIn;
  if (!result || !isFocused) return null;

  const { spot, outcome } = result;

  function handleOpenTreasureBox(): void {
    clearResult();
    navigation.navigate('TreasureBox', undefined, { pop: true });
  }

  function handleOpenSettings(): void {
    clearResult();
    void Linking.openSettings();
  }

  function renderProblem(
    title: string,
    message: string,
    action = { confirmLabel: t('common.retry'), onConfirm: retryCheckIn },
  ): ReactElement {
    return (
      <ConfirmDialog
        isVisible
        artwork="location"
        title={title}
        message={message}
        cancelLabel={t('common.close')}
        onCancel={clearResult}
        {...action}
      />
    );
  }

  const closeButton = <Button label={t('common.close')} onPress={clearResult} />;

  switch (outcome.status) {
    case 'completed':
      return (
        <Dialog
          isVisible
          title={t('quests.reward.title')}
          actions={
            <>
              {closeButton}
              <Button
                label={t('quests.reward.openBox')}
                variant="text"
                onPress={handleOpenTreasureBox}
              />
            </>
          }
          onDismiss={clearResult}
        >
          <KeyReward size={104} />
          <AppText maxFontSizeMultiplier={1.5} align="center">
            {t('quests.checkIn.completed', { name: spot.name })}
          </AppText>
          <AppText
            maxFontSizeMultiplier={1.5}
            variant="secondary"
            color="textSecondary"
            align="center"
          >
            {t('quests.reward.keyCount', { count: outcome.keyCount })}
          </AppText>
        </Dialog>
      );
    case 'refused': {
      const { reason, message } = outcome.refusal;
      const titleKey = POSITION_REFUSAL_TITLES[reason];
      if (titleKey) return renderProblem(t(titleKey), message);
      return (
        <Dialog
          isVisible
          artwork="location"
          title={spot.name}
          message={message}
          actions={closeButton}
          onDismiss={clearResult}
        />
      );
    }
    case 'unknown':
      return renderProblem(t('quests.checkIn.unconfirmed'), t('common.tryAgainLater'));
    case 'disabled':
      return renderProblem(t('quests.location.disabled'), t('quests.location.disabledHint'));
    case 'unavailable':
      return renderProblem(t('quests.location.unavailable'), t('quests.location.unavailableHint'));
    case 'undetermined':
    case 'denied':
    case 'blocked':
      return renderProblem(t('quests.location.needed'), t('quests.location.neededHint'), {
        confirmLabel: t('common.openSettings'),
        onConfirm: handleOpenSettings,
      });
  }
}
