import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Gradient from '@/components/Gradient';
import Icon from '@/components/Icon';
import PointsAmount from '@/components/PointsAmount';
import SpringPressable from '@/components/SpringPressable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, shadows, spacing } from '@/theme';

type BalanceCardProps = { points: number };

export default function BalanceCard({ points }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const buttonStyle = [styles.button, !isLargeText && styles.halfWidth];

  return (
    <View testID="balance-card" style={styles.shadow}>
      <Gradient name="balance" isDiagonal style={styles.card}>
        <View style={styles.titleRow}>
          <AppText color="white" maxFontSizeMultiplier={1.5} style={styles.title}>
            {t('home.balance')}
          </AppText>
          <SpringPressable
            aria-label={t('history.title')}
            onPress={() => navigation.navigate('History')}
            style={styles.historyLink}
          >
            <AppText color="white" maxFontSizeMultiplier={1.5}>
              {t('history.title')}
            </AppText>
            <Icon name="chevron-forward" size={16} color="white" />
          </SpringPressable>
        </View>
        <PointsAmount points={points} color="white" isCounting />
        <View style={[styles.buttons, !isLargeText && styles.buttonRow]}>
          <Button
            label={t('common.tabs.pay')}
            variant="white"
            icon="scan"
            style={buttonStyle}
            onPress={() => navigation.navigate('Tabs', { screen: 'Pay' })}
          />
          <Button
            label={t('home.memberCard.open')}
            accessibilityLabel={t('home.memberCard.title')}
            variant="glass"
            icon="card-outline"
            style={buttonStyle}
            onPress={() => navigation.navigate('MemberCard')}
          />
        </View>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: shadows.floating },
  card: { padding: spacing.lg, paddingTop: spacing.xs, borderRadius: radii.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
  title: { flex: 1 },
  historyLink: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: spacing.md },
  buttons: { gap: spacing.md, marginTop: 6 },
  buttonRow: { flexDirection: 'row' },
  button: { minHeight: 48 },
  halfWidth: { flex: 1 },
});
