import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { useTheme } from '@/hooks/useTheme';
import { radii, shadows, spacing } from '@/theme';

type TabIconProps = {
  name: 'home' | 'storefront' | 'notifications' | 'menu';
  isSelected: boolean;
  badgeCount?: number;
};

const MAX_BADGE_COUNT = 9;

export default function TabIcon({ name, isSelected, badgeCount = 0 }: TabIconProps): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.raised, boxShadow: shadows.raised };

  return (
    <View style={[styles.pill, isSelected && selectedStyle]}>
      <Icon
        name={isSelected ? name : `${name}-outline`}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.badge }]}>
          <AppText variant="captionBold" color="white" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 54,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: {
    position: 'absolute',
    top: -2,
    left: 30,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.round,
  },
});
