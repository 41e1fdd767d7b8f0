import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { formatPoints } from '@/utils/formatNumber';
import { getTotalWeight, type PrizeTable } from '@contract/lottery';

import { formatOdds } from './formatOdds';

type OddsPanelProps = { prizeTable: PrizeTable | null };

export default function OddsPanel({ prizeTable }: OddsPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const panelStyle = [styles.panel, { backgroundColor: colors.glass }];

  if (!prizeTable) {
    return (
      <View style={panelStyle}>
        <AppText color="white" align="center">
          {t('lottery.closedHint')}
        </AppText>
      </View>
    );
  }

  const totalWeight = getTotalWeight(prizeTable.prizes);
  return (
    <View style={panelStyle}>
      <AppText role="heading" color="white" align="center">
        {t('lottery.odds')}
      </AppText>
      <View style={styles.prizes}>
        {prizeTable.prizes.map(({ id, points, weight }) => (
          <View key={id} accessible style={isLargeText ? styles.prizeRow : styles.prizeColumn}>
            <AppText variant="bodyBold" color="white" isTabular>
              {points > 0 ? formatPoints(points) : t('lottery.noPrizeShort')}
            </AppText>
            <AppText variant="secondary" color="white" isTabular>
              {formatOdds(weight, totalWeight)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card },
  prizes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  prizeColumn: { flexGrow: 1, alignItems: 'center', minWidth: '21%' },
  prizeRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
