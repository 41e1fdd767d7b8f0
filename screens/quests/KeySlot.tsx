import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Artwork from '@/components/Artwork';
import Icon from '@/components/Icon';
import SpringPressable from '@/components/SpringPressable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

export type SlotState = 'earned' | 'ready' | 'locked';

const ICON_SIZE = 26;

const APPEARANCES = {
  earned: { fill: 'keyPill', border: 'keyPillBorder', text: 'keyPillText' },
  ready: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  locked: { fill: 'card', border: 'fieldBorder', text: 'textSecondary' },
} as const;

type KeySlotProps = {
  state: SlotState;
  label: string;
  accessibilityLabel: string;
  /** Only a `ready` slot is a button. */
  onPress: () => void;
};

export default function KeySlot({
  state,
  label,
  accessibilityLabel,
  onPress,
}: KeySlotProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fill, border, text } = APPEARANCES[state];
  const isReady = state === 'ready';
  const Container = isReady ? SpringPressable : View;

  return (
    <Container
      accessible
      aria-label={accessibilityLabel}
      onPress={isReady ? onPress : undefined}
      style={[
        styles.slot,
        isLargeText ? styles.fullWidth : styles.column,
        state === 'locked' && styles.locked,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {state === 'earned' ? (
        <Artwork name="key" size={ICON_SIZE} />
      ) : (
        <Icon name={isReady ? 'play-circle' : 'lock-closed'} size={ICON_SIZE} color={text} />
      )}
      <AppText variant="secondaryBold" color={text} align="center">
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  column: { flex: 1, gap: 2 },
  fullWidth: { flexDirection: 'row', gap: spacing.sm },
  locked: { borderStyle: 'dashed' },
});
