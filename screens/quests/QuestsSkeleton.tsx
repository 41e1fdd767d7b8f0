import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import Skeleton from '@/components/Skeleton';
import { radii, spacing } from '@/theme';

const CONTENT_HEIGHTS = [66, 66, 180];

export default function QuestsSkeleton(): ReactElement {
  return (
    <>
      {CONTENT_HEIGHTS.map((height, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.header}>
            <Skeleton width={56} height={56} borderRadius={radii.card} />
            <View style={styles.lines}>
              <Skeleton width="50%" height={18} />
              <Skeleton width="75%" height={14} />
            </View>
          </View>
          <Skeleton height={height} borderRadius={radii.field} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
