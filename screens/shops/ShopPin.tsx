import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme';
import type { Genre } from '@contract/shops';

import GenreTile from './GenreTile';

type ShopPinProps = { genre: Genre; isSelected: boolean };

export default function ShopPin({ genre, isSelected }: ShopPinProps): ReactElement {
  const { colors } = useTheme();
  return (
    <GenreTile
      genre={genre}
      size={isSelected ? 54 : 44}
      style={[
        styles.pin,
        { borderColor: colors.navy },
        isSelected && { backgroundColor: colors.amber },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pin: { borderRadius: radii.round, borderWidth: 2 },
});
