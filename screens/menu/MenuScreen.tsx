import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import ListSection from '@/components/ListSection';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { usePreferencesStore } from '@/stores/preferencesStore';

import MenuRow from './MenuRow';
import ProfileCard from './ProfileCard';
import SignOutButton from './SignOutButton';

export default function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { language, theme } = usePreferencesStore();

  return (
    <Screen title={t('common.tabs.menu')}>
      <ProfileCard onPress={() => navigate('Profile')} />
      <ListSection title={t('menu.sections.points')}>
        <MenuRow
          icon="card-outline"
          tint="amber"
          title={t('home.memberCard.title')}
          onPress={() => navigate('MemberCard')}
        />
        <MenuRow
          icon="receipt-outline"
          tint="sky"
          title={t('history.title')}
          onPress={() => navigate('History')}
        />
        <MenuRow
          icon="gift-outline"
          tint="lilac"
          title={t('exchange.orders.title')}
          onPress={() => navigate('Orders')}
        />
      </ListSection>
      <ListSection title={t('menu.sections.settings')}>
        <MenuRow
          icon="shield-checkmark-outline"
          tint="mint"
          title={t('menu.security')}
          onPress={() => navigate('Security')}
        />
        <MenuRow
          icon="notifications-outline"
          tint="coral"
          title={t('push.title')}
          onPress={() => navigate('NotificationSettings')}
        />
        <MenuRow
          icon="language-outline"
          tint="sky"
          title={t('menu.language.title')}
          value={t(`menu.language.${language}`)}
          onPress={() => navigate('Language')}
        />
        <MenuRow
          icon="contrast-outline"
          tint="lilac"
          title={t('menu.theme.title')}
          value={t(`menu.theme.${theme}`)}
          onPress={() => navigate('Theme')}
        />
      </ListSection>
      <ListSection title={t('menu.sections.support')}>
        <MenuRow
          icon="help-circle-outline"
          tint="amber"
          title={t('menu.help.title')}
          onPress={() => navigate('Help')}
        />
        <MenuRow
          icon="chatbubbles-outline"
          tint="mint"
          title={t('menu.contact.title')}
          onPress={() => navigate('Contact')}
        />
      </ListSection>
      <Banner
        icon="lock-closed"
        title={t('menu.screenLock.title')}
        message={t('menu.screenLock.message')}
      />
      <SignOutButton />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('menu.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}
