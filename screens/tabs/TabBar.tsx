import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '@/hooks/useApiQuery';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { TabParamList } from '@/navigation/routes';
import { shadows, spacing } from '@/theme';

import PayTabIcon from './PayTabIcon';
import TabButton from './TabButton';
import TabIcon from './TabIcon';

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const homeQuery = useApiQuery('getHome', {}, { refetchOnMount: false });
  const unreadCount = homeQuery.data?.unreadNoticeCount ?? 0;

  const isSelected = (name: keyof TabParamList) => state.routeNames[state.index] === name;
  const getTabProps = (name: keyof TabParamList) => ({
    isSelected: isSelected(name),
    onPress: () => navigation.navigate(name),
  });

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.tabBar, borderTopColor: colors.divider },
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <TabButton label={t('common.tabs.home')} {...getTabProps('Home')}>
        <TabIcon name="home" isSelected={isSelected('Home')} />
      </TabButton>
      <TabButton label={t('common.tabs.shops')} {...getTabProps('Shops')}>
        <TabIcon name="storefront" isSelected={isSelected('Shops')} />
      </TabButton>
      <TabButton label={t('common.tabs.pay')} isRaised {...getTabProps('Pay')}>
        <PayTabIcon />
      </TabButton>
      <TabButton
        label={t('common.tabs.notices')}
        status={unreadCount > 0 ? t('common.tabs.unreadCount', { count: unreadCount }) : undefined}
        {...getTabProps('Notices')}
      >
        <TabIcon name="notifications" isSelected={isSelected('Notices')} badgeCount={unreadCount} />
      </TabButton>
      <TabButton label={t('common.tabs.menu')} {...getTabProps('Menu')}>
        <TabIcon name="menu" isSelected={isSelected('Menu')} />
      </TabButton>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.xs,
    // In the dark scheme the cards that scroll beneath the bar have its colour.
    borderTopWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.card,
  },
});
