import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Divider from '@/components/Divider';
import IconButton from '@/components/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, shadows, spacing } from '@/theme';
import { getBoundingRegion } from '@/utils/getBoundingRegion';
import { showToast } from '@/utils/toast';
import type { Coordinates } from '@contract/primitives';
import type { Spot } from '@contract/quests';
import type { MapCircle, MapMarker } from '@services/mapService';

import type { Quests } from '../useQuestsQuery';
import CheckInDialog from './CheckInDialog';
import LocationBanner from './LocationBanner';
import { sortSpotsByDistance } from './sortSpotsByDistance';
import SpotPin from './SpotPin';
import SpotRow from './SpotRow';
import { useCheckIn } from './useCheckIn';
import { usePosition } from './usePosition';

/** Each pin is a native view, so only those nearest to the map's centre are drawn. */
const MAX_PIN_COUNT = 100;
/** The alpha channel of a `#RRGGBBAA` colour, at 20%. */
const CIRCLE_FILL_ALPHA = '33';

type SpotMapProps = { quests: Quests };

export default function SpotMap({ quests }: SpotMapProps): ReactElement {
  const { spots, checkedInSpotIds } = quests;
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { MapView } = useServices().map;
  const paddingBottom = useBottomInset();
  const { status, position, requestPosition } = usePosition();
  const checkIn = useCheckIn(requestPosition);
  const [target, setTarget] = useState(() => ({ region: getBoundingRegion(spots), moveId: 0 }));
  const [mapCenter, setMapCenter] = useState<Coordinates>(target.region);
  const [selectedId, setSelectedId] = useState<string>();

  const selectedSpot =
    spots.find((spot) => spot.id === selectedId) ?? sortSpotsByDistance(spots, position)[0];
  const drawnSpots = sortSpotsByDistance(spots, mapCenter).slice(0, MAX_PIN_COUNT);

  function moveMap(center: Coordinates): void {
    setTarget(({ moveId }) => ({ region: getBoundingRegion([center]), moveId: moveId + 1 }));
  }

  async function handleLocate(): Promise<void> {
    const reading = await requestPosition();
    if (reading.status === 'located') moveMap(reading.position);
    if (reading.status === 'unavailable') showToast('error', t('quests.location.unavailable'));
  }

  function createMarker(spot: Spot): MapMarker {
    const isCheckedIn = checkedInSpotIds.includes(spot.id);
    const isSelected = spot === selectedSpot;
    return {
      id: `${spot.id}/${isCheckedIn}/${isSelected}`,
      lat: spot.lat,
      lng: spot.lng,
      accessibilityLabel: isCheckedIn ? t('quests.town.doneAt', { name: spot.name }) : spot.name,
      icon: <SpotPin isCheckedIn={isCheckedIn} isSelected={isSelected} />,
      onPress: () => setSelectedId(spot.id),
    };
  }

  function createCircle({ id, lat, lng, radiusM }: Spot): MapCircle {
    const strokeColor = checkedInSpotIds.includes(id) ? colors.success : colors.primary;
    return { id, lat, lng, radiusM, strokeColor, fillColor: strokeColor + CIRCLE_FILL_ALPHA };
  }

  const markers = drawnSpots.map(createMarker);
  if (position) {
    markers.push({
      id: 'position',
      lat: position.lat,
      lng: position.lng,
      accessibilityLabel: t('quests.location.current'),
      icon: (
        <View style={[styles.dot, { backgroundColor: colors.teal, borderColor: colors.white }]} />
      ),
    });
  }

  return (
    <>
      <View style={styles.map}>
        <MapView
          isInteractive
          targetRegion={target.region}
          moveId={target.moveId}
          markers={markers}
          circles={drawnSpots.map(createCircle)}
          colorScheme={colorScheme}
          onRegionChange={setMapCenter}
        />
        <IconButton
          icon="locate"
          color="primary"
          accessibilityLabel={t('quests.location.showCurrent')}
          style={[styles.locateButton, { backgroundColor: colors.raised }]}
          onPress={handleLocate}
        />
      </View>
      <ScrollView
        bounces={false}
        style={[styles.panel, { backgroundColor: colors.card }]}
        contentContainerStyle={[styles.panelContent, { paddingBottom }]}
      >
        {selectedSpot && (
          <SpotRow
            spot={selectedSpot}
            position={position}
            isCheckedIn={checkedInSpotIds.includes(selectedSpot.id)}
            isBusy={checkIn.pendingSpotId === selectedSpot.id}
            onCheckIn={checkIn.startCheckIn}
          />
        )}
        <LocationBanner status={status} onRequestPosition={handleLocate} />
        <Divider />
        <AppText variant="secondary" color="textSecondary">
          {t('quests.town.mapHint')}
        </AppText>
      </ScrollView>
      <CheckInDialog checkIn={checkIn} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  dot: { width: 22, height: 22, borderRadius: radii.round, borderWidth: 4 },
  locateButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.round,
    boxShadow: shadows.raised,
  },
  panel: { flexGrow: 0, maxHeight: '55%' },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
