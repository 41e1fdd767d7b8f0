import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, tones, type Tone } from '@/theme';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';

type TagProps = { label: string; tone?: Tone; icon?: IconName };

export default function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  // The outer row keeps the tag as narrow as its label inside a column.
  return (
    <View style={styles.row}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="secondaryBold" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
