import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Gradient from '@/components/Gradient';
import Icon from '@/components/Icon';
import { useTheme } from '@/hooks/useTheme';
import { shadows } from '@/theme';

export default function PayTabIcon(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { backgroundColor: colors.card }]}>
      <Gradient name="payButton" isDiagonal style={styles.face}>
        <Icon name="qr-code" size={28} color="white" />
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 4, borderRadius: 24, boxShadow: shadows.raised },
  face: { width: 54, height: 54, alignItems: 'center', justifyContent: 'center', borderRadius: 20 },
});
