import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import Skeleton from '@/components/Skeleton';
import SkeletonList from '@/components/SkeletonList';
import { radii, spacing } from '@/theme';

const SHORTCUT_COUNT = 5;

export default function HomeSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.balance}>
        <Skeleton width="30%" height={18} />
        <Skeleton width="55%" height={48} />
        <View style={styles.row}>
          <Skeleton width="48%" height={48} borderRadius={radii.button} />
          <Skeleton width="48%" height={48} borderRadius={radii.button} />
        </View>
      </Card>
      <Card style={styles.row}>
        {Array.from({ length: SHORTCUT_COUNT }, (_, index) => (
          <Skeleton key={index} width="17%" height={58} borderRadius={radii.card} />
        ))}
      </Card>
      <SkeletonList rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  balance: { gap: spacing.card, padding: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
