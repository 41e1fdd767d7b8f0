import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon, { type IconName } from '@/components/Icon';
import { spacing } from '@/theme';

type ShopFactProps = { icon: IconName; label: string; value: string };

export default function ShopFact({ icon, label, value }: ShopFactProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={24} color="primary" />
      <View style={styles.texts}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
