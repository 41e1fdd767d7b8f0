import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Chip from '@/components/Chip';
import Divider from '@/components/Divider';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';

import QuestHeader from '../QuestHeader';
import type { Quests } from '../useQuestsQuery';
import CheckInDialog from './CheckInDialog';
import LocationBanner from './LocationBanner';
import { sortSpotsByDistance } from './sortSpotsByDistance';
import SpotRow from './SpotRow';
import { useCheckIn } from './useCheckIn';
import { usePosition } from './usePosition';

const PAGE_SIZE = 10;

type TownWalkCardProps = { quests: Quests };

export default function TownWalkCard({ quests }: TownWalkCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { status, position, requestPosition } = usePosition();
  const checkIn = useCheckIn(requestPosition);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const spots = sortSpotsByDistance(quests.spots, position);

  if (spots.length === 0) {
    return (
      <Card style={styles.card}>
        <QuestHeader quest="town" />
        <Banner
          tone="neutral"
          title={t('quests.town.noSpots')}
          message={t('quests.town.noSpotsHint')}
        />
      </Card>
    );
  }

  const mapButtonProps = {
    label: t('quests.town.map'),
    onPress: () => navigation.navigate('SpotMap'),
  };

  return (
    <Card style={styles.card}>
      <QuestHeader quest="town" action={!isLargeText && <Chip {...mapButtonProps} />} />
      {isLargeText && (
        <Button size="small" variant="outline" icon="map-outline" {...mapButtonProps} />
      )}
      <LocationBanner status={status} onRequestPosition={requestPosition} />
      {spots.slice(0, visibleCount).map((spot) => (
        <Fragment key={spot.id}>
          <Divider />
          <SpotRow
            spot={spot}
            position={position}
            isCheckedIn={quests.checkedInSpotIds.includes(spot.id)}
            isBusy={checkIn.pendingSpotId === spot.id}
            onCheckIn={checkIn.startCheckIn}
          />
        </Fragment>
      ))}
      {spots.length > visibleCount && (
        <Button
          size="small"
          variant="text"
          label={t('common.loadMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <CheckInDialog checkIn={checkIn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
