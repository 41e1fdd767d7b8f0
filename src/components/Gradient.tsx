import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients, type GradientName } from '@/theme';

type GradientProps = ViewProps & { name: GradientName; isDiagonal?: boolean };

export default function Gradient({
  name,
  isDiagonal = false,
  ...viewProps
}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: isDiagonal ? 1 : 0, y: 1 }}
      {...viewProps}
    />
  );
}
