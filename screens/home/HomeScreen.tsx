import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import KeyPill from '@/components/KeyPill';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import TownArtwork from '@/components/TownArtwork';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { useWallet } from '@/hooks/useWallet';
import { spacing } from '@/theme';
import HomeNoticesCard from '@screens/notices/HomeNoticesCard';
import HomeStepsCard from '@screens/quests/HomeStepsCard';

import BalanceCard from './BalanceCard';
import HomeSkeleton from './HomeSkeleton';
import RecentPaymentCard from './RecentPaymentCard';
import ShortcutsCard from './ShortcutsCard';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useApiQuery('getHome', {});
  const wallet = useWallet();

  return (
    <Screen
      title={t('common.appName')}
      headerRight={wallet && <KeyPill keyCount={wallet.keys} />}
      contentStyle={styles.content}
      onRefresh={query.refetch}
    >
      <View
        style={[
          styles.skyline,
          query.error && styles.skylineAboveError,
          { backgroundColor: colors.header },
        ]}
      >
        <TownArtwork />
      </View>
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {(data) => (
          <>
            <BalanceCard points={(wallet ?? data.wallet).points} />
            {data.recentPayment && <RecentPaymentCard receipt={data.recentPayment} />}
            <ShortcutsCard />
            <HomeStepsCard />
            <HomeNoticesCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  // The negative bottom margin stands the town on the balance card.
  skyline: { marginHorizontal: -spacing.md, marginBottom: -spacing.md - 3 },
  skylineAboveError: { marginBottom: 0 },
});
