import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export default function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
