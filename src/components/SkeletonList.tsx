import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import Card from './Card';
import Skeleton from './Skeleton';

type SkeletonListProps = { rowCount?: number };

export default function SkeletonList({ rowCount = 5 }: SkeletonListProps): ReactElement {
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={56} height={56} borderRadius={radii.card} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={18} />
            <Skeleton width="45%" height={14} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
