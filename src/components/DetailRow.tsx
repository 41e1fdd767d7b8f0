import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import AppText from './AppText';

type DetailRowProps = { label: string; value: string };

/** A value that does not fit beside its label moves to the next line. */
export default function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyBold" isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingVertical: 6,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
