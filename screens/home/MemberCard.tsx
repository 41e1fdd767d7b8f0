import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Gradient from '@/components/Gradient';
import QrCode from '@/components/QrCode';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, shadows, spacing } from '@/theme';
import { formatDigitGroups } from '@/utils/formatNumber';

type MemberCardProps = { memberNumber: string; townName: string };

// With its quiet zone the code is 29 modules wide, so each module is a whole number of points.
const QR_CODE_SIZE = 29 * 9;

export default function MemberCard({ memberNumber, townName }: MemberCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.shadow}>
      <Gradient name="balance" isDiagonal style={styles.card}>
        <View style={styles.issuer}>
          <ArtworkTile name="key" size={44} />
          <View style={styles.issuerNames}>
            <AppText variant="heading" color="white">
              {t('common.appName')}
            </AppText>
            {townName !== '' && (
              <AppText variant="secondary" color="white">
                {townName}
              </AppText>
            )}
          </View>
        </View>
        <View style={[styles.panel, { backgroundColor: colors.white }]}>
          <View accessible role="img" aria-label={t('home.memberCard.qrCode')}>
            <QrCode value={memberNumber} size={QR_CODE_SIZE} />
          </View>
          <AppText variant="secondary" color="navy">
            {t('home.memberCard.number')}
          </AppText>
          <AppText
            aria-label={[...memberNumber].join(' ')}
            variant="headline"
            color="navy"
            align="center"
            isTabular
            selectable
            maxFontSizeMultiplier={1.4}
          >
            {formatDigitGroups(memberNumber)}
          </AppText>
        </View>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: shadows.floating },
  card: { gap: spacing.card, padding: spacing.card, borderRadius: radii.card },
  issuer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  issuerNames: { flex: 1 },
  panel: {
    alignItems: 'center',
    paddingBottom: spacing.lg,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
