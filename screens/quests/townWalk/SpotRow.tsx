import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import SpringPressable from '@/components/SpringPressable';
import Tag from '@/components/Tag';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { showToast } from '@/utils/toast';
import { formatDistance, getDistanceM } from '@contract/distance';
import type { Coordinates } from '@contract/primitives';
import type { Spot } from '@contract/quests';
import { getRefusalMessage } from '@contract/refusals';

type SpotRowProps = {
  spot: Spot;
  position: Coordinates | undefined;
  isCheckedIn: boolean;
  isBusy: boolean;
  onCheckIn: (spot: Spot) => void;
};

export default function SpotRow({
  spot,
  position,
  isCheckedIn,
  isBusy,
  onCheckIn,
}: SpotRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const isLargeText = useIsLargeText();
  const distanceM = position && getDistanceM(position, spot);
  const isInRange = distanceM !== undefined && distanceM <= spot.radiusM;

  return (
    <View style={[styles.row, isLargeText && styles.stacked]}>
      <View style={!isLargeText && styles.texts}>
        <AppText variant="bodyBold">{spot.name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {distanceM === undefined
            ? t('quests.town.radius', { radius: formatDistance(spot.radiusM) })
            : t('quests.town.distance', { distance: formatDistance(distanceM) })}
        </AppText>
      </View>
      {isCheckedIn ? (
        <SpringPressable
          aria-label={t('quests.town.doneAt', { name: spot.name })}
          style={styles.doneButton}
          onPress={() => showToast('info', getRefusalMessage('already_checked_in', locale))}
        >
          <Tag tone="success" icon="checkmark" label={t('quests.town.done')} />
        </SpringPressable>
      ) : (
        <Button
          size="small"
          variant={isInRange ? 'primary' : 'outline'}
          label={t('quests.town.checkIn')}
          accessibilityLabel={t('quests.town.checkInAt', { name: spot.name })}
          isBusy={isBusy}
          onPress={() => onCheckIn(spot)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flex: 1 },
  doneButton: { justifyContent: 'center' },
});
