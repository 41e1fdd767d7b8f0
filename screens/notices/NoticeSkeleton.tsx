import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Card from '@/components/Card';
import Skeleton from '@/components/Skeleton';
import { spacing } from '@/theme';

export default function NoticeSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width="45%" height={20} />
      <Skeleton width="85%" height={28} />
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton width="60%" height={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
