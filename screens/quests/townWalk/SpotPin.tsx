import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Artwork from '@/components/Artwork';
import Icon from '@/components/Icon';
import Tile from '@/components/Tile';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme';

type SpotPinProps = { isCheckedIn: boolean; isSelected: boolean };

export default function SpotPin({ isCheckedIn, isSelected }: SpotPinProps): ReactElement {
  const { colors } = useTheme();
  const size = isSelected ? 54 : 44;
  return (
    <Tile
      tint={isCheckedIn ? 'mint' : 'amber'}
      size={size}
      style={[
        styles.pin,
        { borderColor: colors.navy },
        isSelected && { backgroundColor: colors.amber },
      ]}
    >
      {isCheckedIn ? (
        <Icon name="checkmark" size={size * 0.6} color="navy" />
      ) : (
        <Artwork name="key" size={size * 0.64} />
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  pin: { borderRadius: radii.round, borderWidth: 2 },
});
