import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useHasRoomForArtwork } from '@/hooks/useHasRoomForArtwork';
import { useSpringInStyle } from '@/hooks/useSpringInStyle';

import type { ArtworkName } from './Artwork';
import ArtworkTile from './ArtworkTile';
import { outline, palette } from './drawings/palette';

type CelebrationArtworkProps = { name: ArtworkName };

/** Artwork that springs in among confetti. */
export default function CelebrationArtwork({ name }: CelebrationArtworkProps): ReactElement | null {
  const scaleStyle = useSpringInStyle();
  const hasRoomForArtwork = useHasRoomForArtwork();
  if (!hasRoomForArtwork) return null;

  return (
    <Animated.View aria-hidden style={[styles.frame, scaleStyle]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 240 120" strokeWidth={5} {...outline}>
          <Path d="M40 22l8 9M203 88l10 6" stroke={palette.coral} />
          <Path d="M192 26l9-9M26 84l11-4" stroke={palette.sky} />
          <Path d="M52 104l6-8M217 52l11-2" stroke={palette.leaf} />
          <Path d="M46 48l3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill={palette.amber} stroke="none" />
          <Path d="M192 48l3 7 7 3-7 3-3 7-3-7-7-3 7-3z" fill={palette.amber} stroke="none" />
          <Circle cx="15" cy="48" r="4" fill={palette.indigo} stroke="none" />
          <Circle cx="183" cy="104" r="4" fill={palette.indigo} stroke="none" />
          <Circle cx="222" cy="22" r="3.5" fill={palette.pink} stroke="none" />
        </Svg>
      </View>
      <ArtworkTile name={name} size={96} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: 240,
    height: 120,
  },
});
