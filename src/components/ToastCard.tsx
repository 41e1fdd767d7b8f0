import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ToastMessage, ToastType } from '@/stores/toastStore';
import { radii, shadows, spacing, type ColorName } from '@/theme';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import SpringPressable from './SpringPressable';

type ToastCardProps = { toast: ToastMessage; onClose: () => void };

const APPEARANCES: Record<ToastType, { icon: IconName; color: ColorName }> = {
  success: { icon: 'checkmark-circle', color: 'success' },
  error: { icon: 'alert-circle', color: 'danger' },
  info: { icon: 'information-circle', color: 'primary' },
};

export default function ToastCard({ toast, onClose }: ToastCardProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color } = APPEARANCES[toast.type];

  const handlePress = () => {
    onClose();
    toast.onPress?.();
  };

  return (
    <SpringPressable
      isWide
      role={toast.onPress ? 'button' : 'alert'}
      onPress={handlePress}
      style={[styles.card, { backgroundColor: colors.raised, borderColor: colors[color] }]}
    >
      <Icon name={icon} size={26} color={color} />
      <AppText variant="bodyBold" style={styles.text}>
        {toast.text}
      </AppText>
      {toast.onPress && <Icon name="chevron-forward" color="textSecondary" />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
});
