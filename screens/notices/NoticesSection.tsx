import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import { sizes, spacing } from '@/theme';

type NoticesSectionProps = { title: string; action?: ReactNode; children: ReactNode };

/** The card around `NoticeRow`s. */
export default function NoticesSection({
  title,
  action,
  children,
}: NoticesSectionProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  title: { paddingVertical: spacing.sm },
});
