import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { tints, type Tint } from '@/theme';

export type TileProps = {
  tint: Tint;
  size?: number;
  style?: StyleProp<ViewStyle>;
  /** Artwork, or a navy icon. */
  children: ReactNode;
};

export default function Tile({ tint, size = 56, style, children }: TileProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tints[tint] }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
