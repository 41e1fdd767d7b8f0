import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { drawings } from './drawings';
import { outline } from './drawings/palette';

export type ArtworkName = keyof typeof drawings;

type ArtworkProps = { name: ArtworkName; size: number };

export default function Artwork({ name, size }: ArtworkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64" strokeWidth={3} {...outline}>
        {drawings[name].shapes}
      </Svg>
    </View>
  );
}
