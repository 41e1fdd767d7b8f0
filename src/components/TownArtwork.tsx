import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { outline, palette } from './drawings/palette';

/** The town's skyline, as wide as its parent. */
export default function TownArtwork(): ReactElement {
  return (
    <View aria-hidden style={styles.skyline}>
      <Svg width="100%" height="100%" viewBox="0 28 390 103" strokeWidth={2.5} {...outline}>
        <Path
          d="M0 96C40 44 84 40 128 78c40-56 96-62 150-8 36-30 76-30 112 4v56H0z"
          fill={palette.mint}
          stroke="none"
        />
        <Path d="M14 84h54v46H14z" fill={palette.white} />
        <Path d="M6 86l14-20h42l14 20z" fill={palette.sky} />
        <Path d="M24 98h14v14H24z" fill={palette.amber} />
        <Path d="M46 102h14v28H46z" fill={palette.coral} />
        <Path d="M94 130v-22" />
        <Circle cx="94" cy="96" r="15" fill={palette.pink} />
        <Path d="M120 78h66v52h-66z" fill={palette.white} />
        <Path d="M115 88l8-20h60l8 20z" fill={palette.coral} />
        <Path d="M138 68l-4 20M153 68v20M168 68l4 20" />
        <Path d="M128 100h24v18h-24z" fill={palette.sky} />
        <Path d="M162 100h16v30h-16z" fill={palette.amber} />
        <Path d="M202 56h36v74h-36z" fill={palette.amber} />
        <Path d="M196 56l24-24 24 24z" fill={palette.sky} />
        <Circle cx="220" cy="76" r="10" fill={palette.white} />
        <Path d="M220 71v5h4" />
        <Path d="M212 130v-16a8 8 0 0 1 16 0v16z" fill={palette.white} />
        <Path d="M254 92h62v38h-62z" fill={palette.white} />
        <Path d="M246 92c8-3 13-10 15-18h48c2 8 7 15 15 18z" fill={palette.indigo} />
        <Path d="M268 100h34v14h-34z" fill={palette.coral} />
        <Path d="M279 104v10M291 104v10" />
        <Path d="M340 130v-20" />
        <Circle cx="340" cy="98" r="14" fill={palette.leaf} />
        <Path d="M370 130v-14" />
        <Circle cx="370" cy="106" r="11" fill={palette.pink} />
        <Path d="M0 130h390" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { width: '100%', aspectRatio: 390 / 103 },
});
