import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme';

type UnreadDotProps = { isRead: boolean };

/** Keeps its space when read, so that dates line up. The row's label tells screen readers. */
export default function UnreadDot({ isRead }: UnreadDotProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, !isRead && { backgroundColor: colors.badge }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
