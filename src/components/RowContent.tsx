import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { sizes, spacing } from '@/theme';

import AppText from './AppText';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: ReactElement;
  isDestructive?: boolean;
  accessory?: ReactElement;
};

/** The layout that `ListRow`, `SwitchRow` and `ChoiceRow` share. */
export default function RowContent({
  title,
  subtitle,
  value,
  icon,
  isDestructive = false,
  accessory,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText color="textSecondary" style={!isLargeText && styles.inlineValue}>
      {value}
    </AppText>
  );

  return (
    <View style={styles.row}>
      {icon}
      <View style={styles.texts}>
        <AppText variant="bodyBold" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  inlineValue: { maxWidth: '50%', textAlign: 'right' },
});
